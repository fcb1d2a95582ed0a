import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import {
  addPatient,
  collectBrowserProblems,
  createClinician,
  expect,
  storeCredentials,
  test as baseTest,
} from "../support";
import { getVisibleText } from "../support/wizard";
import { startNetworkRelay } from "./network-relay";

export const OFFLINE_BANNER = "You're offline — your draft is saved";

export const test = baseTest.extend({
  serviceWorkers: "allow",

  async clinician({ backend }, provide) {
    const clinician = await createClinician(backend);
    await provide({ ...clinician, patient: await addPatient(clinician) });
  },

  /** A Chromium process with a profile on disk, signed in as `clinician`, with the app installed. */
  async device({ playwright, launchOptions, backend, clinician }, provide) {
    const profileDirectory = await mkdtemp(
      path.join(tmpdir(), "solewright-profile-"),
    );
    const relay = await startNetworkRelay(backend.url);
    const problems = [];
    let isOffline = false;
    let context;

    async function launchBrowser() {
      context = await playwright.chromium.launchPersistentContext(
        profileDirectory,
        {
          ...launchOptions,
          baseURL: `${relay.url}/app/`,
          offline: isOffline,
        },
      );
      collectBrowserProblems(context, backend, problems);
    }

    const device = {
      async openTab(screenPath = "") {
        const page = await context.newPage();
        await page.goto(`./${screenPath}`);
        return page;
      },
      async setOffline(shouldBeOffline) {
        isOffline = shouldBeOffline;
        relay.setBlocked(isOffline);
        await context.setOffline(isOffline);
      },
      /** Ends the browser process, starts another and returns its tab. */
      async restart(screenPath = "") {
        await context.close();
        // Only the service worker's cache is certain to last.
        await rm(path.join(profileDirectory, "Default", "Cache"), {
          recursive: true,
          force: true,
        });
        await launchBrowser();
        return device.openTab(screenPath);
      },
    };

    await launchBrowser();
    await storeCredentials(
      await context.newPage(),
      { ...backend, url: relay.url },
      clinician,
    );
    await provide(device);
    await context.close();
    relay.close();
    await rm(profileDirectory, { recursive: true, maxRetries: 3 });
    expect(problems).toEqual([]);
  },

  /** The first tab of `device`, on Orders. */
  async page({ device }, provide) {
    const page = await device.openTab();
    await expect(getVisibleText(page, "Harbour Physio")).toBeVisible();
    await expect
      .poll(() =>
        page.evaluate(() => navigator.serviceWorker.controller?.state),
      )
      .toBe("activated");
    await provide(page);
  },
});
