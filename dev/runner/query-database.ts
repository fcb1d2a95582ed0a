import pg from "pg";
import { toClientConfig } from "../../server/src/db/pool";

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client(toClientConfig(databaseUrl));
  await client.connect();
  return (await client.query<Row>(statement).finally(() => client.end())).rows;
}
