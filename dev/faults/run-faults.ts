import { setTimeout as delay } from "node:timers/promises";
import { parseArgs } from "node:util";
import { startTestBackend } from "./harness/test-backend";
import { startPrivatePostgres } from "./private-postgres";
import { runScenario } from "./run-scenario";
import { startServerProcess, type ServerProcess } from "./server-process";

const PARALLEL_SCENARIOS = 20;
const SCENARIO_TIMEOUT_MS = 300_000;
const OUTAGE_INTERVAL_MS = 12_000;

const { values } = parseArgs({
  options: {
    seeds: { type: "string", default: "100" },
    "first-seed": { type: "string", default: "1" },
  },
});
if (!Object.values(values).every((value) => /^[1-9]\d*$/.test(value))) {
  console.error("--seeds and --first-seed take positive integers");
  process.exit(2);
}
const remainingSeeds = Array.from(
  { length: Number(values.seeds) },
  (_, index) => Number(values["first-seed"]) + index,
);

const eventCounts: Record<string, number> = {
  "passed seeds": 0,
  "failed seeds": 0,
  "server crashes": 0,
};

function countEvent(name: string): void {
  eventCounts[name] = (eventCounts[name] ?? 0) + 1;
}

const postgres = await startPrivatePostgres();
// pg_ctl detaches the cluster, so it would outlive an interrupted run.
void new Promise((resolve) =>
  process.on("SIGINT", resolve).on("SIGTERM", resolve),
)
  .then(() => postgres.close())
  .finally(() => process.exit(1));
process.env.DATABASE_URL = postgres.url;

let server: ServerProcess;
const backend = await startTestBackend(async (addresses) => {
  server = await startServerProcess(addresses, () =>
    countEvent("server crashes"),
  );
  return server;
});

async function rejectAfterTimeout(): Promise<never> {
  await delay(SCENARIO_TIMEOUT_MS);
  throw new Error(`Not finished after ${SCENARIO_TIMEOUT_MS} ms`);
}

async function runRemainingSeeds(): Promise<void> {
  for (let seed; (seed = remainingSeeds.shift());) {
    try {
      await Promise.race([
        runScenario(backend, seed, countEvent),
        rejectAfterTimeout(),
      ]);
      countEvent("passed seeds");
    } catch (error) {
      console.error(`Seed ${seed} failed:`, error);
      countEvent("failed seeds");
    }
    if (seed % 50 === 0) console.log(`Finished seed ${seed}`);
  }
}

async function causeOutagesUntil(completion: Promise<unknown>): Promise<void> {
  for (let index = 0; ; index++) {
    if (await Promise.race([completion, delay(OUTAGE_INTERVAL_MS)])) return;
    const isServerTurn = index % 2 === 0;
    await (isServerTurn ? server : postgres).restart();
    countEvent(isServerTurn ? "server kills" : "database restarts");
  }
}

await causeOutagesUntil(
  Promise.all(Array.from({ length: PARALLEL_SCENARIOS }, runRemainingSeeds)),
);
await backend.close();
await postgres.close();
console.table(eventCounts);
process.exit(
  eventCounts["failed seeds"] + eventCounts["server crashes"] ? 1 : 0,
);
