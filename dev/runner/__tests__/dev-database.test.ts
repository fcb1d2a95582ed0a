import { rm } from "node:fs/promises";
import { jest } from "@jest/globals";
import { signUpUser } from "../../backends/accounts";
import { startServerDriver } from "../../backends/server-driver";
import { JPEG } from "../../memory-api/__tests__/contract/contract-support";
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

async function listOrders(databaseUrl) {
  const driver = await startServerDriver({
    databaseUrl,
    mediaDirectory: storage.mediaDirectory,
  });
  try {
    const { api } = await signUpUser(driver, TEST_LOGINS.manufacturer);
    return (await api.listOrders({})).items;
  } finally {
    await driver.close();
  }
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

test("a database without its media directory prints how to reset", async () => {
  const printMessage = jest.fn();
  await prepareDatabase();
  await rm(storage.mediaDirectory, { recursive: true });

  await prepareDatabase({ printMessage });

  expect(printMessage).toHaveBeenCalledWith(expect.stringContaining("--reset"));
});
