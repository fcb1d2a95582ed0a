import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { test } from "@playwright/test";
import { createTemporaryStorage } from "../../dev/runner/__tests__/temporary-storage";
import { startDevEnvironment } from "../../dev/runner/dev-environment";
import { checkPort } from "../../dev/runner/port";
import { collectBrowserProblems, expect } from "../support";

const START_TIMEOUT_MS = 300_000;

export async function startDemo() {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "dev/run-demo.ts"],
    {
      env: { ...process.env, DEV_PORT: "0" },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  async function close() {
    child.kill("SIGINT");
    expect(await once(child, "exit")).toEqual([0, null]);
  }

  for await (const line of createInterface(child.stdout)) {
    const match = /running at (\S+)\/app\//.exec(line);
    if (match) return { url: match[1], close };
  }
  throw new Error("The demo exited without printing its address");
}

/** What `npm run dev` starts, on a temporary database. */
export async function startDev() {
  const storage = await createTemporaryStorage();
  const environment = await startDevEnvironment(storage, await checkPort(0));
  return {
    url: environment.url,
    close: () => environment.close().then(storage.remove),
  };
}

/** Starts the entry once for the calling file, and opens it in `page` before each test. */
export function registerEntryHooks(startEntry) {
  let entry;
  let problems;

  test.describe.configure({ mode: "default" });
  test.beforeAll(async () => {
    test.setTimeout(START_TIMEOUT_MS);
    entry = await startEntry();
  });
  test.beforeEach(async ({ context, page }) => {
    problems = collectBrowserProblems(context, entry);
    // Saving a source file during the run must not reload the page.
    await context.routeWebSocket(/\/ws$/, () => {});
    await page.goto(entry.url);
    await getDevBar(page).waitFor({ timeout: 60_000 });
  });
  test.afterEach(() => expect(problems).toEqual([]));
  test.afterAll(() => entry.close());
}

export function getDevBar(page) {
  return page.getByRole("region", { name: "Development tools" });
}

export async function selectTestLogin(page, label) {
  const button = page.getByRole("button", { name: `Test login: ${label}` });
  await button.click();
  await expect(button).toHaveAccessibleName(/selected/);
}

/** Makes the browser's camera fail with the DOMException named `errorName`, whatever this machine has. */
export function failCamera(page, errorName) {
  return page.evaluate((name) => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("", name));
  }, errorName);
}
