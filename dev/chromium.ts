import which from "which";

const EXECUTABLES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** The installed browser that tests and benchmarks drive. */
export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLES;
  const executablePath = candidates
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      "Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
}
