import { readdir, rm } from "node:fs/promises";
import { jest } from "@jest/globals";
import { signUpUser } from "../../backends/accounts";
import { startServerDriver } from "../../backends/server-driver";
import {
  JPEG,
  placeOrder,
} from "../../memory-api/__tests__/contract/contract-support";
import { SAMPLE_ORDERS } from "../../sample-data/add-sample-data";
import { TEST_LOGINS } from "../../test-logins";
import { prepareDevDatabase } from "../dev-database";
import { createTemporaryStorage } from "./temporary-storage";

let storage;
beforeEach(async () => {
  storage = await createTemporaryStorage();
});
afterEach(() => storage.remove());

function prepareDatabase(options = {}) {
  return prepareDevDatabase({
    ...storage,
    loadPhoto: async () => JPEG,
    printMessage() {},
    ...options,
  });
}

async function runAsUser(databaseUrl, role, action) {
  const driver = await startServerDriver({
    databaseUrl,
    mediaDirectory: storage.mediaDirectory,
  });
  try {
    return await action(await signUpUser(driver, TEST_LOGINS[role]));
  } finally {
    await driver.close();
  }
}

async function listOrders(databaseUrl) {
  const page = await runAsUser(databaseUrl, "manufacturer", ({ api }) =>
    api.listOrders({}),
  );
  return page.items;
}

async function listMediaPaths() {
  return (await readdir(storage.mediaDirectory, { recursive: true })).sort();
}

test("a second start keeps the data as it is", async () => {
  const orders = await listOrders(await prepareDatabase());
  expect(await listOrders(await prepareDatabase())).toEqual(orders);
});

test("the start after an interrupted one has the whole sample data once", async () => {
  async function failAtFirstScan(kind) {
    if (kind === "pressure_scan") throw new Error("Interrupted");
    return JPEG;
  }
  await expect(prepareDatabase({ loadPhoto: failAtFirstScan })).rejects.toThrow(
    "Interrupted",
  );

  expect(await listOrders(await prepareDatabase())).toHaveLength(
    SAMPLE_ORDERS.length,
  );
});

test("a deleted media directory gets the sample photos back", async () => {
  await prepareDatabase();
  const originalPaths = await listMediaPaths();
  await rm(storage.mediaDirectory, { recursive: true });

  await prepareDatabase();

  expect(await listMediaPaths()).toEqual(originalPaths);
});

test("missing photos of the developer's own orders are counted", async () => {
  const printMessage = jest.fn();
  await runAsUser(await prepareDatabase(), "clinician", placeOrder);
  await rm(storage.mediaDirectory, { recursive: true });

  await prepareDatabase({ printMessage });

  expect(printMessage).toHaveBeenCalledWith(expect.stringContaining(": 6."));
});
