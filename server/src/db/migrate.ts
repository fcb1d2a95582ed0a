import { runMigrations as runJobQueueMigrations } from "graphile-worker";
import { runner as runSchemaMigrations } from "node-pg-migrate";
import pg from "pg";
import type { Logger } from "pino";
import { toWorkerLogger } from "../jobs/worker-logger";
import { MIGRATIONS_DIRECTORY } from "../paths";
import { createPool, toClientConfig } from "./pool";

/** Safe to call from several processes at once. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  // Not from the pool: a migration may outlast its statement timeout.
  const client = new pg.Client(toClientConfig(databaseUrl));
  const pool = createPool(databaseUrl, logger);
  try {
    await client.connect();
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await runJobQueueMigrations({
      pgPool: pool,
      logger: toWorkerLogger(logger),
    });
    const migrations = await runSchemaMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations)
      logger.info({ migration: name }, "Migration applied");
  } finally {
    await Promise.all([client.end(), pool.end()]);
  }
}
