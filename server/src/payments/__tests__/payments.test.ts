import { randomUUID } from "node:crypto";
import { LIMITS } from "@solewright/domain";
import {
  createClinician,
  createLabMember,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import {
  createDraft,
  createPlacedOrder,
  getOrder,
  sendPayment,
} from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const server = setUpTestServer();
let clinician: Account;
let lab: Account;
let orderId: string;

beforeAll(async () => {
  [clinician, lab] = await Promise.all([
    createClinician(server),
    createLabMember(server),
  ]);
});

beforeEach(async () => {
  orderId = (await createPlacedOrder(clinician)).id;
});

function voidPayment(
  { api }: Account,
  paymentId: string,
  reason = "Typing error",
) {
  return api
    .post(`/orders/${orderId}/payments/${paymentId}/void`)
    .send({ reason });
}

test("totals are exact and kept per currency", async () => {
  await sendPayment(clinician, orderId, { amountMinor: 12000 }).expect(201);
  await sendPayment(lab, orderId, { amountMinor: 3000 }).expect(201);
  await sendPayment(lab, orderId, {
    amountMinor: LIMITS.amountMinor,
    currency: "jpy",
  }).expect(201);

  expect((await getOrder(clinician, orderId)).paidTotals).toEqual([
    { currency: "EUR", amountMinor: 15000 },
    { currency: "JPY", amountMinor: LIMITS.amountMinor },
  ]);
});

test("parallel resends store one payment", async () => {
  const id = randomUUID();

  const responses = await Promise.all(
    [1, 2, 3].map(() => sendPayment(clinician, orderId, { id }).expect(201)),
  );

  await clinician.api
    .get(`/orders/${orderId}/payments`)
    .expect(200, { items: [responses[0].body], nextCursor: null });
});

test("refuses the same id with another amount", async () => {
  const { body: payment } = await sendPayment(clinician, orderId);

  await expectRefusal(
    sendPayment(clinician, orderId, { id: payment.id, amountMinor: 1 }),
    "id_conflict",
  );
});

test("refuses the same id on another order", async () => {
  const { body: payment } = await sendPayment(clinician, orderId);
  const otherOrder = await createPlacedOrder(clinician);

  await expectRefusal(
    sendPayment(clinician, otherOrder.id, { id: payment.id }),
    "id_conflict",
  );
});

test.each([0, -1, 120.5, "120"])(
  "refuses the amount %j",
  async (amountMinor) => {
    await expectRefusal(
      sendPayment(clinician, orderId, { amountMinor }),
      "invalid",
    );
  },
);

test("accepts today's date from the time zone furthest ahead", async () => {
  const paidOn = new Date().toLocaleDateString("sv", {
    timeZone: "Pacific/Kiritimati",
  });

  const { body: payment } = await sendPayment(clinician, orderId, { paidOn });

  expect(payment.paidOn).toBe(paidOn);
});

test("a draft takes no payment", async () => {
  const draft = await createDraft(clinician);

  await expectRefusal(sendPayment(clinician, draft.id), "order_not_submitted");
});

test("a voided payment stays listed, outside the total", async () => {
  const { body: payment } = await sendPayment(clinician, orderId);

  await voidPayment(lab, payment.id).expect(200);

  expect(await getOrder(clinician, orderId)).toMatchObject({
    payments: [
      {
        id: payment.id,
        voidedByName: lab.displayName,
        voidReason: "Typing error",
      },
    ],
    paidTotals: [],
  });
});

test("voiding again keeps the first reason", async () => {
  const { body: payment } = await sendPayment(clinician, orderId);
  const { body: voided } = await voidPayment(clinician, payment.id);

  await voidPayment(lab, payment.id, "Another reason").expect(200, voided);
});

test("a clinic cannot void what the lab recorded", async () => {
  const { body: payment } = await sendPayment(lab, orderId);

  await expectRefusal(voidPayment(clinician, payment.id), "forbidden");
});
