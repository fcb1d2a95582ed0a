import { existsSync } from "node:fs";
import pg from "pg";
import { toClientConfig } from "../../server/src/db/pool";
import { createAdjustableClock } from "../backends/adjustable-clock";
import {
  startServerDriver,
  type ServerDriverOptions,
} from "../backends/server-driver";
import { addSampleData } from "../sample-data/add-sample-data";
import type { PhotoLoader } from "../sample-data/seed-context";

/**
 * Exists only while the sample data is being added. The app is not served until
 * it is gone, so a database that has it holds nothing that a developer entered.
 */
const MARKER_TABLE = "unfinished_sample_data";

export interface DevStorage {
  /** Creates the database if it is absent, migrates it and returns its URL. */
  readonly ensureDatabase: () => Promise<string>;
  readonly dropDatabase: () => Promise<void>;
  readonly mediaDirectory: string;
}

interface DevDatabaseOptions extends DevStorage {
  readonly loadPhoto: PhotoLoader;
  readonly printMessage: (message: string) => void;
}

const MISSING_MEDIA_MESSAGE = `The database has data from another checkout, or .dev-data was deleted, so its photos are missing.
To start again from the sample data: npm run dev -- --reset`;

/** Runs one statement and returns its row count. */
async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<number> {
  const client = new pg.Client(toClientConfig(databaseUrl));
  await client.connect();
  try {
    return (await client.query(statement)).rows.length;
  } finally {
    await client.end();
  }
}

async function hasRows(databaseUrl: string, query: string): Promise<boolean> {
  return (await runStatement(databaseUrl, `${query} LIMIT 1`)) > 0;
}

async function seedDatabase(
  options: ServerDriverOptions,
  loadPhoto: PhotoLoader,
): Promise<void> {
  await runStatement(options.databaseUrl, `CREATE TABLE ${MARKER_TABLE} ()`);
  const clock = createAdjustableClock();
  const driver = await startServerDriver({ ...options, clock });
  try {
    await addSampleData(driver, clock, loadPhoto);
  } finally {
    await driver.close();
  }
  await runStatement(options.databaseUrl, `DROP TABLE ${MARKER_TABLE}`);
}

/** Returns the URL of a migrated database that has received the whole sample data exactly once. */
export async function prepareDevDatabase({
  ensureDatabase,
  dropDatabase,
  loadPhoto,
  printMessage,
  mediaDirectory,
}: DevDatabaseOptions): Promise<string> {
  let databaseUrl = await ensureDatabase();
  if (
    await hasRows(
      databaseUrl,
      `SELECT FROM pg_tables WHERE tablename = '${MARKER_TABLE}'`,
    )
  ) {
    await dropDatabase();
    databaseUrl = await ensureDatabase();
  }

  if (!(await hasRows(databaseUrl, "SELECT FROM users"))) {
    printMessage("Adding sample data…");
    await seedDatabase({ mediaDirectory, databaseUrl }, loadPhoto);
  } else if (!existsSync(mediaDirectory)) {
    printMessage(MISSING_MEDIA_MESSAGE);
  }
  return databaseUrl;
}
