import { randomUUID } from "node:crypto";
import {
  createDraft,
  describeContract,
  expectRefusal,
  placeOrder,
} from "./contract-support";

describeContract("payments", (context) => {
  let order;
  beforeEach(async () => {
    order = await placeOrder(context.clinician);
  });

  function recordPayment({ api }, fields = {}, orderId = order.id) {
    return api.recordPayment(orderId, {
      id: randomUUID(),
      amountMinor: 120_00,
      currency: "EUR",
      method: "card",
      paidOn: "2025-03-01",
      ...fields,
    });
  }

  test("payments add up by currency", async () => {
    const { clinician, lab } = context;
    await recordPayment(clinician);
    await recordPayment(lab, { amountMinor: 30_00 });
    await recordPayment(clinician, { amountMinor: 1200, currency: "JPY" });
    expect((await lab.api.getOrder(order.id)).paidTotals).toEqual([
      { currency: "EUR", amountMinor: 150_00 },
      { currency: "JPY", amountMinor: 1200 },
    ]);
  });

  test("a resend records nothing new", async () => {
    const payment = await recordPayment(context.clinician);
    await recordPayment(context.clinician, { id: payment.id });
    expect((await context.lab.api.getOrder(order.id)).payments).toEqual([
      payment,
    ]);
  });

  test("an id cannot be reused for another amount", async () => {
    const { id } = await recordPayment(context.clinician);
    await expectRefusal(
      recordPayment(context.clinician, { id, amountMinor: 1 }),
      "id_conflict",
    );
  });

  test("the amount must be positive", async () => {
    await expectRefusal(
      recordPayment(context.clinician, { amountMinor: 0 }),
      "invalid",
    );
  });

  test("a draft takes no payment", async () => {
    const draft = await createDraft(context.clinician);
    await expectRefusal(
      recordPayment(context.clinician, {}, draft.id),
      "order_not_submitted",
    );
  });

  test("a voided payment stays listed, outside the total", async () => {
    const { id } = await recordPayment(context.clinician);
    await context.lab.api.voidPayment(order.id, id, "Typo");
    expect(await context.clinician.api.getOrder(order.id)).toMatchObject({
      payments: [{ id, voidReason: "Typo", voidedByName: "Lars" }],
      paidTotals: [],
    });
  });

  test("a clinician cannot void the lab's payment", async () => {
    const { id } = await recordPayment(context.lab);
    await expectRefusal(
      context.clinician.api.voidPayment(order.id, id, "Typo"),
      "forbidden",
    );
  });
});
