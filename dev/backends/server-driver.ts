import { createHttpApi } from "../../app/src/core/api/http-api";
import {
  startLocalServer,
  type LocalServer,
  type LocalServerOptions,
} from "../local-server";
import { startSmtpInbox, type SmtpInbox } from "../mail";
import type { BackendDriver } from "./backend-driver";

export interface ServerDriver
  extends BackendDriver, Pick<LocalServer, "url" | "pool"> {
  readonly inbox: SmtpInbox;
  readonly close: () => Promise<void>;
}

export type ServerDriverOptions = Omit<LocalServerOptions, "smtpUrl">;

/** Starts the real server with an SMTP inbox of its own. */
export async function startServerDriver(
  options: ServerDriverOptions,
): Promise<ServerDriver> {
  const inbox = await startSmtpInbox();
  const server = await startLocalServer({ ...options, smtpUrl: inbox.url });

  return {
    url: server.url,
    pool: server.pool,
    inbox,
    inviteLabMember: (email) => server.inviteLabMember(email),
    createClient: (device) => createHttpApi({ serverUrl: server.url, device }),
    async close() {
      await server.close();
      await inbox.close();
    },
  };
}
