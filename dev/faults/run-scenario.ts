import { AssertionError } from "node:assert";
import { setTimeout as delay } from "node:timers/promises";
import {
  deleteDraft,
  DRAFT_STEPS,
  startOrder,
  submitDraft,
} from "./draft-steps";
import { TestApp } from "./harness/test-app";
import type { TestBackend } from "./harness/test-backend";
import {
  addFollowUp,
  listUnsentFiles,
  recordPayment,
  setUpClinic,
} from "./harness/user-actions";
import { createRandomInterceptor, runRandomDisruption } from "./random-faults";
import {
  createSeededRandom,
  type ExpectedOrder,
  type Scenario,
} from "./scenario-state";
import { verifyScenario } from "./verify-scenario";

const STEP_COUNT = 30;
const MAX_STEP_DELAY_MS = 60;
const RETRY_DELAY_MS = 100;
const RETRY_TIMEOUT_MS = 120_000;

/** Repeats `task` as a user would, since the server may be down. A failed assertion is final. */
async function retryUntilDone(task: () => Promise<void>): Promise<void> {
  const deadline = Date.now() + RETRY_TIMEOUT_MS;
  for (;;) {
    try {
      return await task();
    } catch (error) {
      if (error instanceof AssertionError || Date.now() > deadline) throw error;
      await delay(RETRY_DELAY_MS);
    }
  }
}

async function ensureSignedIn(app: TestApp): Promise<void> {
  if (app.state.status === "signed_in") return;
  await app.setConnected(true);
  await app.signIn();
}

/** A draft that leaves the list without being deleted is shown to the user as placed. */
function listOpenDrafts({ app, orders }: Scenario): ExpectedOrder[] {
  for (const order of orders) {
    if (order.outcome === "draft" && !app.session.drafts.getDraft(order.id))
      order.outcome = "placed";
  }
  return orders.filter(({ outcome }) => outcome === "draft");
}

async function runPlacedOrderStep(
  scenario: Scenario,
  order: ExpectedOrder,
): Promise<void> {
  const { app, random, getSerial, countEvent } = scenario;
  const choice = random.getInteger(9);
  if (choice === 0) return startOrder(scenario, order);
  if (choice <= 4) {
    const amountMinor = getSerial();
    await recordPayment(app, order.id, amountMinor);
    order.payments.push(amountMinor);
    return countEvent("payments");
  }
  const note = `Note ${getSerial()}`;
  const photos = Array.from(
    { length: random.getInteger(3) },
    () => `photo ${getSerial()}`,
  );
  await addFollowUp(app, order.id, note, photos);
  order.followUps.push({ note, photos });
  countEvent("follow-ups");
}

async function runRandomStep(scenario: Scenario): Promise<void> {
  const { app, orders, random } = scenario;
  await ensureSignedIn(app);
  if (!app.isConnected && random.getInteger(3) === 0)
    await app.setConnected(true);

  const drafts = listOpenDrafts(scenario);
  const placedOrders = orders.filter(({ outcome }) => outcome === "placed");
  const choice = random.getInteger(100);
  if (choice < 20) return runRandomDisruption(scenario);
  if (choice < 60 && placedOrders.length > 0)
    return runPlacedOrderStep(scenario, random.pickItem(placedOrders));
  if (choice < 96 && drafts.length > 0)
    return random.pickItem(DRAFT_STEPS)(scenario, random.pickItem(drafts));
  return startOrder(scenario);
}

/** Submits every draft and retries every parked item. Rejects while the device still holds work. */
async function finishWork(scenario: Scenario): Promise<void> {
  const { app } = scenario;
  for (const order of listOpenDrafts(scenario)) {
    const problem = app.session.drafts.getDraft(order.id)?.problem;
    if (problem?.type === "already_placed") {
      await deleteDraft(scenario, order);
    } else {
      await submitDraft(scenario, order);
      order.outcome = "placed";
    }
  }
  const { outbox } = app.session;
  for (const key of Object.keys(outbox.store.getState().records))
    outbox.retryItem(key);
  const paths = listUnsentFiles(app);
  if (paths.length > 0) throw new Error(`Files remain: ${paths.join(", ")}`);
}

/** `seed` fixes the random choices of steps and faults, but not the timing of requests. */
export async function runScenario(
  backend: TestBackend,
  seed: number,
  countEvent: Scenario["countEvent"] = () => undefined,
): Promise<void> {
  const app = new TestApp(backend);
  await app.start();
  try {
    await retryUntilDone(async () => {
      await ensureSignedIn(app);
      await setUpClinic(app);
    });
    let serial = 0;
    const scenario: Scenario = {
      app,
      userId: app.session.userId,
      random: createSeededRandom(seed * 2),
      orders: [],
      patientNames: [],
      getSerial: () => ++serial,
      countEvent,
    };

    const networkRandom = createSeededRandom(seed * 2 + 1);
    app.interceptor = createRandomInterceptor(networkRandom, countEvent);
    for (let index = 0; index < STEP_COUNT; index++) {
      // A step that rejects was shown to the user as failed, and must leave no trace.
      await runRandomStep(scenario).catch(() => countEvent("failed steps"));
      await delay(scenario.random.getInteger(MAX_STEP_DELAY_MS));
    }

    app.clearFaults();
    await retryUntilDone(async () => {
      await ensureSignedIn(app);
      if (!app.isConnected) await app.setConnected(true);
      await finishWork(scenario);
      await verifyScenario(scenario);
    });
    for (const { outcome } of scenario.orders) countEvent(`${outcome} drafts`);
  } finally {
    app.kill();
  }
}
