import { createAdjustableClock } from "../backends/adjustable-clock";
import {
  startServerDriver,
  type ServerDriverOptions,
} from "../backends/server-driver";
import { queryDatabase } from "../database/database-server";
import { addSampleData } from "../sample-data/add-sample-data";
import type { PhotoLoader } from "../sample-data/seed-context";
import { restoreSampleMedia } from "./restore-sample-media";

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

async function hasRows(databaseUrl: string, query: string): Promise<boolean> {
  return (await queryDatabase(databaseUrl, `${query} LIMIT 1`)).rowCount === 1;
}

async function seedDatabase(
  options: ServerDriverOptions,
  loadPhoto: PhotoLoader,
): Promise<void> {
  await queryDatabase(options.databaseUrl, `CREATE TABLE ${MARKER_TABLE} ()`);
  const clock = createAdjustableClock();
  const driver = await startServerDriver({ ...options, clock });
  try {
    await addSampleData(driver, clock, loadPhoto);
  } finally {
    await driver.close();
  }
  await queryDatabase(options.databaseUrl, `DROP TABLE ${MARKER_TABLE}`);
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
  }

  const missingFileCount = await restoreSampleMedia(
    databaseUrl,
    mediaDirectory,
    loadPhoto,
  );
  if (missingFileCount > 0) {
    printMessage(`Files missing from .dev-data, perhaps uploaded in another checkout: ${missingFileCount}.
To start again from the sample data: npm run dev -- --reset`);
  }
  return databaseUrl;
}
