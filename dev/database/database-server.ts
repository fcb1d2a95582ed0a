import { existsSync } from "node:fs";
import pg from "pg";
import { toClientConfig } from "../../server/src/db/pool";

const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql";
const DEFAULT_SOCKET_DIRECTORY = "/tmp";

function getServerUrl(): string {
  const { DATABASE_URL, PGHOST } = process.env;
  const socketDirectory = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? DEBIAN_SOCKET_DIRECTORY
    : DEFAULT_SOCKET_DIRECTORY;
  return (
    DATABASE_URL?.trim() || `postgresql:///?host=${PGHOST || socketDirectory}`
  );
}

/**
 * The URL of `databaseName` on the server at DATABASE_URL. The database that
 * DATABASE_URL itself names is never used. `URL` cannot parse `user@/name`.
 */
export function getDatabaseUrl(databaseName: string): string {
  const match = /^(postgres(?:ql)?:\/\/[^/?]*)[^?]*(.*)$/.exec(getServerUrl());
  if (!match) throw new Error("DATABASE_URL must start with postgresql://");
  const [, schemeAndAuthority, query] = match;
  return `${schemeAndAuthority}/${databaseName}${query}`;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<pg.QueryResult<Row>> {
  const client = new pg.Client(toClientConfig(databaseUrl));
  try {
    await client.connect();
    return await client.query<Row>(statement, values);
  } finally {
    await client.end();
  }
}

/** Runs one statement in the server's maintenance database. */
export function queryServer(
  statement: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  return queryDatabase(getDatabaseUrl("postgres"), statement, values);
}
