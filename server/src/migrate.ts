import { migrateDatabase } from "./db/migrate";
import { exitWithError } from "./exit-with-error";
import { createLogger } from "./logger";
import { readSettings } from "./settings/read-settings";

// The entry of the migration process, which main.ts runs before it listens.

const { databaseUrl } = readSettings(process.env);
await migrateDatabase(databaseUrl, createLogger("info")).catch((error: Error) =>
  exitWithError("Cannot migrate the database at DATABASE_URL", error),
);
