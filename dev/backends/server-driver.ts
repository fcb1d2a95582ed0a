import { createHttpApi } from "../../app/src/core/api/http-api";
import { startLocalServer, type LocalServerOptions } from "../local-server";
import { startSmtpInbox } from "../mail";
import type { BackendDriver } from "./backend-driver";

export interface ServerDriver extends BackendDriver {
  readonly url: string;
  readonly close: () => Promise<void>;
}

export type ServerDriverOptions = Omit<LocalServerOptions, "smtpUrl">;

/** Starts the real server with an SMTP inbox of its own. */
export async function startServerDriver(
  options: ServerDriverOptions,
): Promise<ServerDriver> {
  const smtpInbox = await startSmtpInbox();
  const server = await startLocalServer({ ...options, smtpUrl: smtpInbox.url });

  return {
    url: server.url,
    inbox: {
      listMessages: () =>
        Promise.resolve(
          smtpInbox.messages
            .map((message) => ({
              ...message,
              receivedAt: message.receivedAt.toISOString(),
            }))
            .reverse(),
        ),
    },
    inviteLabMember: (email) => server.inviteLabMember(email),
    createClient: (device) => createHttpApi({ serverUrl: server.url, device }),
    async close() {
      await server.close();
      await smtpInbox.close();
    },
  };
}
