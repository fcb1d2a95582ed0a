import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTemporaryDatabase } from "../../dev/database";
import { startLocalServer } from "../../dev/local-server";
import { startSmtpInbox } from "../../dev/mail";

/** The real server with its own database, media directory and SMTP inbox. */
export async function startBackend(serverOptions = {}) {
  const database = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  const mediaDirectory = await mkdtemp(
    path.join(tmpdir(), "solewright-media-"),
  );
  let clockOffsetMs = 0;

  const server = await startLocalServer({
    databaseUrl: database.url,
    smtpUrl: inbox.url,
    mediaDirectory,
    webDirectory: process.env.E2E_WEB_DIRECTORY,
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    ...serverOptions,
  });

  return {
    ...server,
    inbox,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    async close() {
      await server.close();
      await Promise.all([
        inbox.close(),
        database.drop(),
        rm(mediaDirectory, { recursive: true, maxRetries: 3 }),
      ]);
    },
  };
}
