import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/chromium.ts";

export default defineConfig({
  testDir: "e2e",
  globalSetup: [
    "./dev/database/check-database.ts",
    "./e2e/support/build-web-app.ts",
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-IE",
    contextOptions: { reducedMotion: "reduce" },
    // Request interception does not see what a service worker fetches. Offline specs allow it again.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
