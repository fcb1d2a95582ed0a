import { startTestBackend } from "../harness/test-backend";
import { runScenario } from "../run-scenario";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const TIMEOUT_MS = 240_000;

it(
  "delivers exactly what the user was shown, through random faults",
  async () => {
    const backend = await startTestBackend();
    const failures = [];
    const eventNames = new Set();

    await Promise.all(
      SEEDS.map((seed) =>
        runScenario(backend, seed, (name) => eventNames.add(name)).catch(
          (error) => failures.push({ seed, message: error.message }),
        ),
      ),
    );
    await backend.close();

    expect(failures).toEqual([]);
    // If every step failed, the comparison would pass with nothing to compare.
    expect([...eventNames]).toEqual(
      expect.arrayContaining(["placed drafts", "payments", "follow-ups"]),
    );
  },
  TIMEOUT_MS,
);
