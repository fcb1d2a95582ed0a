import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { APP_DIRECTORY, WORKSPACE_DIRECTORY } from "../phone-project";
import { findForbiddenSources } from "../release-sources";

function runServerUrlCheck(serverUrl) {
  const directory = mkdtempSync(path.join(tmpdir(), "solewright-config-"));
  const configPath = path.join(directory, "app.json");
  writeFileSync(configPath, JSON.stringify({ serverUrl }));
  const result = spawnSync(
    process.execPath,
    ["scripts/check-server-url.js", configPath],
    { cwd: APP_DIRECTORY, encoding: "utf8" },
  );
  rmSync(directory, { recursive: true });
  return result;
}

describe("check-server-url", () => {
  it.each(["https://lab.test", "https://lab.test:8443"])(
    "accepts %j",
    (serverUrl) => {
      expect(runServerUrlCheck(serverUrl).status).toBe(0);
    },
  );

  it.each([
    undefined,
    "",
    "lab.test",
    "http://lab.test",
    "https://lab.test/",
    "https://lab.test/app",
  ])("fails the build for %j", (serverUrl) => {
    expect(runServerUrlCheck(serverUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("HTTPS origin"),
    });
  });
});

describe("findForbiddenSources", () => {
  it.each([
    ["dev/phone/index.js", 1],
    ["app/src/platform/browser/browser-device.ts", 1],
    ["app/src/platform/phone/phone-device.ts", 0],
    ["node_modules/library/dev/index.js", 0],
  ])("counts %s as %i", (relativePath, expectedCount) => {
    const sourcePath = path.join(WORKSPACE_DIRECTORY, relativePath);

    expect(findForbiddenSources([sourcePath])).toHaveLength(expectedCount);
  });
});
