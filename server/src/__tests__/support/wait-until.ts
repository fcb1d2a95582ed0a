import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 45_000;

export async function waitUntil(condition: () => unknown) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline)
      throw new Error(`Timed out waiting until ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export function waitForBlockedStatement(pool) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount === 1;
  });
}
