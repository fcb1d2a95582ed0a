import { randomBytes } from "node:crypto";
import { migrateDatabase } from "../../server/src/db/migrate";
import { createLogger } from "../../server/src/logger";
import { getDatabaseUrl, queryServer } from "./database-server";

const DEV_DATABASE_NAME = "solewright_dev";

export interface TemporaryDatabase {
  readonly name: string;
  readonly url: string;
  drop(): Promise<void>;
}

async function createDatabase(name: string): Promise<void> {
  await queryServer(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

async function dropDatabase(name: string): Promise<void> {
  // WITH (FORCE) would be refused to an ordinary role while autovacuum is connected.
  await queryServer(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
    [name],
  );
  await queryServer(`DROP DATABASE IF EXISTS ${name}`);
}

async function migrateAndGetUrl(name: string): Promise<string> {
  const url = getDatabaseUrl(name);
  await migrateDatabase(url, createLogger("error"));
  return url;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `solewright_test_${randomBytes(8).toString("hex")}`;
  const drop = (): Promise<void> => dropDatabase(name);

  await createDatabase(name);
  try {
    return { name, url: await migrateAndGetUrl(name), drop };
  } catch (error) {
    await drop();
    throw error;
  }
}

/** Creates the development database if it is absent, migrates it and returns its URL. */
export async function ensureDevDatabase(): Promise<string> {
  const { rowCount } = await queryServer(
    "SELECT FROM pg_database WHERE datname = $1",
    [DEV_DATABASE_NAME],
  );
  if (rowCount === 0) await createDatabase(DEV_DATABASE_NAME);
  return migrateAndGetUrl(DEV_DATABASE_NAME);
}

export function dropDevDatabase(): Promise<void> {
  return dropDatabase(DEV_DATABASE_NAME);
}
