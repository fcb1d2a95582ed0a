import { systemClock } from "./context";
import { migrateInChildProcess } from "./db/migration-process";
import { createPool } from "./db/pool";
import { exitWithError } from "./exit-with-error";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mail/mailer";
import { convertPhotoInChildProcess } from "./media/conversion-process";
import { openMediaStore } from "./media/media-store";
import { readSettings } from "./settings/read-settings";
import { startServer } from "./start-server";

/** The listeners stay, because npm and a process manager may each send the signal. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve);
  });
}

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger("info");
  const stopSignal = waitForStopSignal();
  await migrateInChildProcess(stopSignal);

  const pool = createPool(settings.databaseUrl, logger);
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
