import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import type { OrderDetail } from "@solewright/domain";
import { downloadPhotoLabel } from "./harness/test-photos";
import { downloadOrderLabels, listPatientNames } from "./harness/user-actions";
import type { ExpectedOrder, Scenario } from "./scenario-state";

async function verifyOrder(
  { app }: Scenario,
  expected: ExpectedOrder,
  order: OrderDetail,
): Promise<void> {
  const content = {
    patientName: order.patientName,
    prescription: order.prescription,
    photos: await downloadOrderLabels(app, order),
  };
  if (expected.outcome === "placed")
    assert.deepEqual(content, expected.content);
  assert.ok(
    expected.submittedContents.some((submitted) =>
      isDeepStrictEqual(submitted, content),
    ),
    `Order ${order.id} holds content that was never submitted`,
  );

  const followUps = [];
  for (const { note, mediaIds } of order.followUps) {
    const photos = [];
    for (const id of mediaIds) photos.push(await downloadPhotoLabel(app, id));
    followUps.push({ note, photos });
  }
  assert.deepEqual(followUps, expected.followUps);
  assert.deepEqual(
    order.payments.map(({ amountMinor }) => amountMinor),
    expected.payments,
  );
  assert.equal(order.statusEvents.length, 1);
}

/** Throws an `AssertionError` unless the server holds exactly what the user was shown. */
export async function verifyScenario(scenario: Scenario): Promise<void> {
  const { api } = scenario.app.session;
  const { items: placedOrders } = await api.listOrders({});
  const placedIds = placedOrders.map(({ id }) => id);

  for (const { id, outcome } of scenario.orders) {
    if (outcome !== "deleted")
      assert.ok(placedIds.includes(id), `Order ${id} was lost`);
  }
  for (const id of placedIds) {
    const expected = scenario.orders.find((order) => order.id === id);
    assert.ok(expected, `Order ${id} was never started by the user`);
    await verifyOrder(scenario, expected, await api.getOrder(id));
  }

  const patientNames = await listPatientNames(scenario.app);
  assert.deepEqual(patientNames.sort(), [...scenario.patientNames].sort());
}
