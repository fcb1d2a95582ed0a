import { ServiceError } from "@solewright/domain";
import { selectItems } from "../../../app/src/core/outbox/outbox-item";
import { recordPayment } from "../harness/user-actions";
import { waitUntil } from "../harness/wait-until";
import {
  damageRecords,
  fillDisk,
  PAYMENT,
  placeOrder,
  startClinicApp,
  waitUntilAllSent,
} from "./fixtures";

let app;
let orderId;

beforeEach(async () => {
  app = await startClinicApp();
  orderId = (await placeOrder(app)).id;
});

function listItems() {
  return selectItems(app.session.outbox.store.getState());
}

async function fetchAmounts(id = orderId) {
  const { payments } = await app.session.api.getOrder(id);
  return payments.map(({ amountMinor }) => amountMinor);
}

it("sends items that were queued offline in order, after a restart", async () => {
  await app.setConnected(false);
  for (const amount of [300, 100, 200])
    await recordPayment(app, orderId, amount);
  await app.restart();

  await app.setConnected(true);
  await waitUntilAllSent(app);

  expect(await fetchAmounts()).toEqual([300, 100, 200]);
});

it.each([
  ["a dropped request", "drop_request"],
  ["a lost reply", "drop_reply"],
  ["a server that never answers", new Promise(() => {})],
  ["a proxy's 502", { status: 502 }],
  ["a captive portal's 200", { status: 200 }],
  ["a 429", new ServiceError("rate_limited")],
])("records each payment once, in order, after %s", async (_name, fault) => {
  app.injectFault(PAYMENT, fault);

  await recordPayment(app, orderId, 100);
  await recordPayment(app, orderId, 200);
  await waitUntilAllSent(app);

  expect(await fetchAmounts()).toEqual([100, 200]);
});

it("queues a payment once when it is saved twice under one id", async () => {
  await app.setConnected(false);
  await recordPayment(app, orderId, 100);

  await app.session.outbox.enqueuePayment(orderId, listItems()[0].payment);

  expect(listItems()).toHaveLength(1);
});

it("removes an item only when the cached order shows it", async () => {
  const { outbox, queryClient } = app.session;
  await recordPayment(app, orderId, 100);
  let cachedOrderAtRemoval;
  outbox.store.subscribe(() => {
    if (listItems().length === 0)
      cachedOrderAtRemoval ??= queryClient.getQueryData(["order", orderId]);
  });

  await waitUntilAllSent(app);

  expect(cachedOrderAtRemoval.payments).toHaveLength(1);
});

it("shows nothing as waiting when the disk is full", async () => {
  fillDisk(app);

  await expect(recordPayment(app, orderId, 100)).rejects.toThrow("No space");

  expect(listItems()).toEqual([]);
});

it("sends what is already queued when the disk is full", async () => {
  await app.setConnected(false);
  await recordPayment(app, orderId, 100);
  fillDisk(app);

  await app.setConnected(true);
  await waitUntilAllSent(app);

  expect(await fetchAmounts()).toEqual([100]);
});

it("reports a damaged item on its order until it is discarded", async () => {
  await app.setConnected(false);
  await recordPayment(app, orderId, 100);
  damageRecords(app, "/outbox/");
  await app.restart();
  const { outbox } = app.session;
  const [key] = outbox.store.getState().damagedIds;
  expect(key).toContain(orderId);

  outbox.discardItem(key);
  await waitUntilAllSent(app);

  expect(outbox.store.getState().damagedIds).toEqual([]);
});

it("parks an item at its fifth 500", async () => {
  app.injectFault(PAYMENT, new ServiceError("internal"), Infinity);

  await recordPayment(app, orderId, 100);
  await waitUntil(() => listItems()[0].status === "parked");

  expect(app.countRequests(PAYMENT)).toBe(5);
});

describe("a refused item", () => {
  const refusal = new ServiceError("forbidden");

  beforeEach(async () => {
    app.injectFault(PAYMENT, refusal);
    await recordPayment(app, orderId, 100);
    await waitUntil(() => listItems()[0].status === "parked");
    await recordPayment(app, orderId, 200);
  });

  it("keeps the server's message across a restart", async () => {
    await app.restart();

    expect(listItems()[0].parkedReason).toBe(refusal.message);
  });

  it("holds back its own order only", async () => {
    const otherOrderId = (await placeOrder(app, "Ben")).id;

    await recordPayment(app, otherOrderId, 300);
    await waitUntil(() => listItems().length === 2);

    expect(await fetchAmounts(otherOrderId)).toEqual([300]);
    expect(await fetchAmounts()).toEqual([]);
  });

  it("goes first on Retry", async () => {
    app.session.outbox.retryItem(listItems()[0].key);
    await waitUntilAllSent(app);

    expect(await fetchAmounts()).toEqual([100, 200]);
  });

  it("lets the later items go on Discard", async () => {
    app.session.outbox.discardItem(listItems()[0].key);
    await waitUntilAllSent(app);

    expect(await fetchAmounts()).toEqual([200]);
  });
});

it("still shows a sent payment after a kill and an offline start", async () => {
  await recordPayment(app, orderId, 100);
  await waitUntilAllSent(app);
  app.isConnected = false;

  await app.restart();

  const order = app.session.queryClient.getQueryData(["order", orderId]);
  expect(order.payments).toMatchObject([{ amountMinor: 100 }]);
});
