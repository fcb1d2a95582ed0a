import { spawnSync } from "node:child_process";
import { systemClock } from "./context";
import { createPool } from "./db/pool";
import { exitWithError } from "./exit-with-error";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mail/mailer";
import { convertPhotoInChildProcess } from "./media/conversion-process";
import { openMediaStore } from "./media/media-store";
import { MIGRATION_ENTRY_PATH } from "./paths";
import { readSettings } from "./settings/read-settings";
import { startServer } from "./start-server";

/** The listeners stay, because npm and a process manager may each send the signal. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve);
  });
}

/** Keeps the migration tools out of the server's memory. The child prints its own failure. */
function migrateInChildProcess(): void {
  const { error, status } = spawnSync(
    process.execPath,
    [MIGRATION_ENTRY_PATH],
    { stdio: "inherit" },
  );
  if (error) throw error;
  if (status !== 0) process.exit(1);
}

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger("info");
  migrateInChildProcess();

  const pool = createPool(settings.databaseUrl, logger);
  const stopSignal = waitForStopSignal();
  const server = await startServer({
    pool,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    mediaStore: await openMediaStore(settings.mediaDirectory),
    convertPhoto: convertPhotoInChildProcess,
    clock: systemClock,
    logger,
    settings: settings.server,
  });
  logger.info({ url: server.url }, "Listening");

  logger.info({ signal: await stopSignal }, "Stopping");
  await server.close();
  await pool.end();
}

await runServer().catch((error: Error) =>
  exitWithError("Solewright cannot run", error),
);
