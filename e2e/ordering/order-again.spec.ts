import { auditScreen, expect, placeOrder } from "../support";
import { takePhotos } from "../support/camera";
import {
  countTaps,
  expectStep,
  getButton,
  getShownOrder,
  getVisibleText,
  startReorder,
} from "../support/wizard";
import { test } from "./fixtures";

function listPhotoDates({ media }) {
  return media.map(({ kind, takenAt }) => `${kind} ${takenAt}`).sort();
}

async function openReorder(page, clinician) {
  const order = await placeOrder(clinician, {
    patientId: clinician.patient.id,
  });
  await page.goto(`./orders/${order.id}`);
  await startReorder(page);
  await expect(getVisibleText(page, "6 of 6 uploaded")).toBeVisible();
}

test("Order again repeats an order in at most 4 taps, without its reference", async ({
  page,
  clinician,
}) => {
  const sourceOrder = await placeOrder(clinician, {
    patientId: clinician.patient.id,
    weightKg: 61,
    reference: "PO-1",
  });
  const tapCount = await countTaps(page, async () => {
    await page.getByRole("button", { name: "Maya Okafor" }).click();
    await startReorder(page);
    await getButton(page, "Submit order").click();
  });
  const order = await getShownOrder(page, clinician);

  const { patientId, shoeSize, concerns, prescription, products, shipAddress } =
    sourceOrder;
  expect(tapCount).toBeLessThanOrEqual(4);
  expect(order).toMatchObject({
    number: "ORD-000002",
    patientId,
    shoeSize,
    concerns,
    prescription,
    products,
    shipAddress,
    weightKg: 61,
    reference: null,
  });
  expect(listPhotoDates(order)).toEqual(listPhotoDates(sourceOrder));
});

test("Order again that is closed untouched leaves no draft", async ({
  page,
  clinician,
}) => {
  await openReorder(page, clinician);
  await getButton(page, "Close").click();

  await expect
    .poll(
      async () => (await clinician.api.listOrders({ status: ["draft"] })).items,
    )
    .toEqual([]);
});

test("Order again offers to retake its dated photos, and a retake keeps the draft", async ({
  page,
  clinician,
}) => {
  await openReorder(page, clinician);
  await expect(
    getVisibleText(page, /From an earlier order, taken \d+\s\w+\s\d{4}/),
  ).toBeVisible();
  await auditScreen(page, "review-order-again");
  await getButton(page, /^Left, heel/).click();
  await getButton(page, "Retake").click();
  await takePhotos(page, 1);
  await expectStep(page, "Review");
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();

  await expect(
    page.getByRole("button", { name: "Continue Maya Okafor" }),
  ).toBeVisible();
});
