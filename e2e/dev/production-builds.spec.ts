import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { INBOX_ROUTE, SAMPLE_PHOTOS_ROUTE } from "../../dev/dev-server-address";
import { LAB_PROFILE } from "../../dev/sample-data/sample-teams";
import { PROFILE_STORAGE_KEY } from "../../dev/shell/profiles";
import { TEST_LOGINS } from "../../dev/test-logins";

/** Strings of the dev tooling that minification would keep. */
const DEV_MARKERS = [
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
  LAB_PROFILE.name,
  INBOX_ROUTE,
  SAMPLE_PHOTOS_ROUTE,
  PROFILE_STORAGE_KEY,
  "refusesWrites",
  "smtp-server",
  "a secret for local development only",
];

function findDevMarkers(directory) {
  const sources = readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.(js|ts|html)$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"));
  expect(sources).not.toHaveLength(0);
  return DEV_MARKERS.filter((marker) =>
    sources.some((source) => source.includes(marker)),
  );
}

test("every marker occurs in dev/", () => {
  expect(findDevMarkers("dev")).toEqual(DEV_MARKERS);
});

test("the browser build holds nothing from dev/", () => {
  expect(findDevMarkers(process.env.E2E_WEB_DIRECTORY)).toEqual([]);
});

test("the server build holds nothing from dev/", () => {
  execFileSync("npm", ["run", "build", "--workspace", "server"], {
    stdio: "pipe",
  });
  expect(findDevMarkers("server/dist")).toEqual([]);
});
