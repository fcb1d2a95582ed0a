import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Pool } from "pg";
import { createPool } from "../../../server/src/db/pool";
import { createLogger } from "../../../server/src/logger";
import { createTemporaryDatabase } from "../../database";
import { startLocalServer } from "../../local-server";
import { startSmtpInbox, type SmtpInbox } from "../../mail";
import { startFaultProxy, type FaultProxy } from "./fault-proxy";

export interface ServerAddresses {
  readonly databaseUrl: string;
  readonly smtpUrl: string;
  readonly mediaDirectory: string;
}

type ServerStarter = (
  addresses: ServerAddresses,
) => Promise<{ readonly url: string; close(): Promise<void> }>;

export interface TestBackend {
  readonly proxy: FaultProxy;
  readonly inbox: SmtpInbox;
  readonly pool: Pool;
  readonly mediaDirectory: string;
  close(): Promise<void>;
}

/** The real server on a temporary database, behind a fault proxy. */
export async function startTestBackend(
  startServer: ServerStarter = startLocalServer,
): Promise<TestBackend> {
  const database = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  const mediaDirectory = await mkdtemp(
    path.join(tmpdir(), "solewright-media-"),
  );
  const server = await startServer({
    databaseUrl: database.url,
    smtpUrl: inbox.url,
    mediaDirectory,
  });
  const proxy = await startFaultProxy(server.url);
  const pool = createPool(database.url, createLogger("silent"));

  return {
    proxy,
    inbox,
    pool,
    mediaDirectory,
    async close() {
      proxy.close();
      await Promise.all([server.close(), pool.end(), inbox.close()]);
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

/** An expired access token is refreshed. An expired refresh token ends the sign-in. */
export async function expireTokens(
  { pool }: TestBackend,
  userId: string,
  scope: "access" | "access_and_refresh",
): Promise<void> {
  await pool.query(
    `UPDATE token_pairs
     SET access_expires_at = 'epoch',
         refresh_expires_at = CASE WHEN $2 THEN 'epoch' ELSE refresh_expires_at END
     WHERE session_id IN (SELECT id FROM sessions WHERE user_id = $1)`,
    [userId, scope === "access_and_refresh"],
  );
}

/** Deletes what the server's clean-up eventually would: the user's drafts and unattached photos. */
export async function expireUnsentWork(
  { pool }: TestBackend,
  userId: string,
): Promise<void> {
  await pool.query(
    "DELETE FROM orders WHERE status = 'draft' AND created_by = $1",
    [userId],
  );
  await pool.query("DELETE FROM media WHERE is_staged AND uploaded_by = $1", [
    userId,
  ]);
}
