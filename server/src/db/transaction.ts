import type { Pool } from "pg";
import type { Queryable } from "./query";

/** Runs at READ COMMITTED, so a statement that follows a lock sees what the last holder wrote. */
export async function runTransaction<Result>(
  pool: Pool,
  runStatements: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN ISOLATION LEVEL READ COMMITTED");
    const result = await runStatements(client);
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    await client.query("ROLLBACK").then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
