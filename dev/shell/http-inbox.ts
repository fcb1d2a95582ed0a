import { INBOX_ROUTE } from "../dev-server-address";
import type { Inbox, InboxMessage } from "../inbox";

/** The SMTP inbox of `npm run dev`. */
export function createHttpInbox(serverUrl: string): Inbox {
  return {
    async listMessages() {
      const response = await fetch(serverUrl + INBOX_ROUTE);
      if (!response.ok)
        throw new Error(`${INBOX_ROUTE} answered ${response.status}`);
      return (await response.json()) as InboxMessage[];
    },
  };
}
