import { cp, readdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "../support";
import { waitUntilStored } from "../support/stored-files";
import { advanceToStep, getTextbox, startOrder } from "../support/wizard";
import { test as deviceTest } from "./fixtures";

const test = deviceTest.extend({
  /** A private copy of the build, without the precompressed files that would hide a change. */
  async serverOptions({ serverOptions }, provide, testInfo) {
    const webDirectory = testInfo.outputPath("web");
    await cp(process.env.E2E_WEB_DIRECTORY, webDirectory, {
      recursive: true,
      filter: (source) => !/\.(br|gz)$/.test(source),
    });
    await provide({ ...serverOptions, webDirectory });
  },
});

/** Changes the build as a release does: the main script gets a new name, and the old one is gone. */
async function deployRelease(webDirectory) {
  const assetDirectory = path.join(webDirectory, "assets");
  const oldName = (await readdir(assetDirectory)).find((name) =>
    /^main\.\w+\.js$/.test(name),
  );
  const newName = "main.next.js";
  await rename(
    path.join(assetDirectory, oldName),
    path.join(assetDirectory, newName),
  );
  for (const fileName of ["index.html", "service-worker.js"]) {
    const filePath = path.join(webDirectory, fileName);
    const text = await readFile(filePath, "utf8");
    await writeFile(
      filePath,
      text.replace(oldName, newName).replace(/(revision'?:["'])/, "$1next"),
    );
  }
  return { oldName, newName };
}

function activateNewRelease(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.serviceWorker.oncontrollerchange = () => resolve();
        window.dispatchEvent(new Event("focus"));
      }),
  );
}

function listCachedPaths(page) {
  return page.evaluate(async () => {
    const paths = [];
    for (const name of await caches.keys()) {
      for (const { url } of await (await caches.open(name)).keys())
        paths.push(new URL(url).pathname);
    }
    return paths;
  });
}

function fetchAssetStatus(page, assetName) {
  return page.evaluate(
    async (name) => (await fetch(`/app/assets/${name}`)).status,
    assetName,
  );
}

test("the service worker caches no API reply", async ({ page }) => {
  await startOrder(page);

  const paths = await listCachedPaths(page);

  expect(paths.filter((name) => !name.startsWith("/app/assets/"))).toEqual([
    "/app/index.html",
  ]);
});

test("the HEIC decoder is cached on first use only", async ({
  page,
  serverOptions,
}) => {
  const assetNames = await readdir(
    path.join(serverOptions.webDirectory, "assets"),
  );
  const decoderName = assetNames.find((name) => /^heic.*\.js$/.test(name));
  const decoderPath = `/app/assets/${decoderName}`;
  expect(await listCachedPaths(page)).not.toContain(decoderPath);

  expect(await fetchAssetStatus(page, decoderName)).toBe(200);

  await expect.poll(() => listCachedPaths(page)).toContain(decoderPath);
});

test("a new release loads at the next start, with the draft", async ({
  page,
  device,
  serverOptions,
}) => {
  await startOrder(page);
  await advanceToStep(page, "Details");
  const { newName } = await deployRelease(serverOptions.webDirectory);
  await activateNewRelease(page);
  await getTextbox(page, "Shoe size").fill("41");
  await waitUntilStored(page, "/drafts/", '"shoeSize":41');

  await device.setOffline(true);
  await page.reload();

  await expect(page.locator(`script[src$="${newName}"]`)).toBeAttached();
  await expect(getTextbox(page, "Shoe size")).toHaveValue("41");
});

test("an old release's files stay while its tab is open, and no longer", async ({
  page,
  device,
  serverOptions,
}) => {
  const { oldName } = await deployRelease(serverOptions.webDirectory);
  await activateNewRelease(page);
  await device.openTab();
  expect(await fetchAssetStatus(page, oldName)).toBe(200);

  page = await device.restart();

  await expect
    .poll(() => listCachedPaths(page))
    .not.toContain(`/app/assets/${oldName}`);
});
