import type { Queryable } from "../db/query";

export async function deleteExpiredCounters(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.query("DELETE FROM rate_limits WHERE expire <= $1", [now.getTime()]);
}
