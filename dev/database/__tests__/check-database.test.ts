import { spawnSync } from "node:child_process";

const SCRIPT = `await (await import("${new URL("../check-database.ts", import.meta.url)}")).default()`;

function runCheck(environment = {}) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", "--input-type", "module", "--eval", SCRIPT],
    {
      env: { ...process.env, ...environment },
      encoding: "utf8",
    },
  );
}

test("passes when PostgreSQL is usable", () => {
  expect(runCheck().status).toBe(0);
});

test.each([
  ["postgresql:///?host=/no/such/directory", "Install PostgreSQL and start it"],
  ["localhost:5432", "must start with postgresql://"],
])("DATABASE_URL=%s gets advice and no stack trace", (DATABASE_URL, advice) => {
  const { status, stderr } = runCheck({ DATABASE_URL });

  expect(status).toBe(1);
  expect(stderr).toContain(advice);
  expect(stderr).not.toMatch(/^\s+at /m);
});
