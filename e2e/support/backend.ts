import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startServerDriver } from "../../dev/backends/server-driver";
import { createTemporaryDatabase } from "../../dev/database";

/** The real server with its own database, media directory and SMTP inbox. */
export async function startBackend(serverOptions = {}) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(
    path.join(tmpdir(), "solewright-media-"),
  );
  let clockOffsetMs = 0;

  const driver = await startServerDriver({
    databaseUrl: database.url,
    mediaDirectory,
    webDirectory: process.env.E2E_WEB_DIRECTORY,
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    ...serverOptions,
  });

  return {
    ...driver,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    async close() {
      await driver.close();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, maxRetries: 3 });
    },
  };
}
