import { addPatient } from "../support";
import { expectStep, startOrder } from "../support/wizard";
import {
  addFollowUpByApi,
  auditScreen,
  damageStoredRecords,
  DESKTOP,
  disconnectNetwork,
  expect,
  getButton,
  getDialog,
  getFilter,
  getRegion,
  getRow,
  getVisibleText,
  LONG_NAME,
  NON_LATIN_NAME,
  placeOrder,
  test,
  waitForPhotos,
} from "./fixtures";

async function leaveDraft(page, patientName) {
  await startOrder(page, patientName);
  await getButton(page, "Next").click();
  await expectStep(page, "Pressure scan");
  await page.getByRole("button", { name: /close/i }).click();
  await expect(getRow(page, `Continue ${patientName}`)).toBeVisible();
}

test('a clinic without orders is offered "New order"', async ({
  openApp,
  clinician,
}) => {
  const page = await openApp(clinician);
  await expect(getVisibleText(page, "No orders yet")).toBeVisible();
  await auditScreen(page, "orders-empty");

  await getButton(page, "New order").first().click();

  await expectStep(page, "Patient");
});

test("a row shows the patient, products, status and what needs attention", async ({
  openApp,
  clinician,
  labMember,
}) => {
  const products = [
    { product: "insole", quantity: 1 },
    { product: "sandal", quantity: 2 },
  ];
  const cancelled = await placeOrder(clinician, {
    patientName: NON_LATIN_NAME,
  });
  const started = await placeOrder(clinician, {
    patientName: LONG_NAME,
    products,
  });
  const awaitingRetake = await placeOrder(clinician, {
    patientName: "Tomás Lindqvist",
  });
  await labMember.api.changeStatus(cancelled.id, { to: "cancelled" });
  await labMember.api.changeStatus(started.id, { to: "in_production" });
  await addFollowUpByApi(labMember, awaitingRetake, {
    note: "Too dark.",
    retakeSlots: ["foot_top_l"],
  });

  // Only today's orders show a time, and the test can run across midnight.
  const page = await openApp(clinician, {
    prepareContext: (context) =>
      context.clock.setFixedTime(started.submittedAt),
  });

  await expect(getRow(page, LONG_NAME)).toContainText(
    /\d\d:\d\d.*Insoles, Sandals ×2.*In production/,
  );
  await expect(getRow(page, NON_LATIN_NAME)).toContainText("Cancelled");
  await expect(getRow(page, "Tomás Lindqvist")).toContainText("Retake asked");
  await auditScreen(page, "orders-list");
});

test("search ignores accents and apostrophes, reads order numbers and has no wildcards", async ({
  backend,
  openApp,
  clinician,
}) => {
  await backend.pool.query("ALTER SEQUENCE order_numbers RESTART WITH 121");
  for (const patientName of ["Chloé Marchand", "Sean O’Brien", "Unit 505"])
    await placeOrder(clinician, { patientName });
  const page = await openApp(clinician);

  for (const [text, name] of [
    ["chloe", /Chloé/],
    ["o'brien", /O’Brien/],
    ["123", /Unit 505/],
  ]) {
    await page.getByRole("searchbox").fill(text);
    await expect(getRow(page, "Insoles")).toHaveText([name]);
  }
  await page.getByRole("searchbox").fill("50%");
  await expect(getVisibleText(page, "No matches")).toBeVisible();
  await auditScreen(page, "orders-no-match");
});

test("the lab's follow-up stays unread until the order is opened", async ({
  openApp,
  clinician,
  labMember,
  order,
}) => {
  const page = await openApp(clinician);
  await addFollowUpByApi(labMember, order, { note: "Which top cover?" });
  await expect(getRow(page, "Maya Okafor")).toContainText("New follow-up");
  await getFilter(page, "Unread 1").click();

  await getRow(page, "Maya Okafor").click();
  await expect(getRegion(page, "Follow-ups")).toContainText("Which top cover?");
  await getButton(page, "Back").click();

  await expect(getVisibleText(page, "All caught up")).toBeVisible();
});

test("a filter without known matches says offline that it has not loaded", async ({
  openApp,
  clinician,
  order,
}) => {
  const page = await openApp(clinician);
  await expect(getRow(page, order.patientName)).toBeVisible();
  await disconnectNetwork(page);

  await getFilter(page, "In production").click();

  await expect(
    getVisibleText(page, "This will load as soon as you're connected again."),
  ).toBeVisible();
  await auditScreen(page, "orders-offline");
});

test("a list that failed to load can be retried", async ({
  openApp,
  clinician,
  order,
}) => {
  const page = await openApp(clinician, {
    prepareContext: (context) =>
      context.route("**/orders/search", (route) =>
        route.fulfill({ status: 500 }),
      ),
  });
  await expect(getVisibleText(page, "That didn't load")).toBeVisible();
  await auditScreen(page, "orders-failed");
  await page.context().unrouteAll();

  await getButton(page, "Retry").click();

  await expect(getRow(page, order.patientName)).toBeVisible();
});

test("a wide screen keeps the order beside the list across a reload", async ({
  openApp,
  clinician,
  order,
}) => {
  const page = await openApp(clinician, DESKTOP);
  await getRow(page, order.patientName).click();
  await expect(page).toHaveURL(new RegExp(order.id));

  await page.reload();

  await expect(getRow(page, order.patientName)).toHaveAttribute(
    "aria-current",
    "true",
  );
  await waitForPhotos(getRegion(page, "Photos"), 6);
  await auditScreen(page, "orders-split");
});

test.describe("drafts", () => {
  test.beforeEach(({ clinician }) => addPatient(clinician));

  test("a draft continues at its step", async ({ openApp, clinician }) => {
    await placeOrder(clinician, { patientName: "Priya Raman" });
    const page = await openApp(clinician);
    await leaveDraft(page, "Maya Okafor");
    await auditScreen(page, "orders-draft");

    await getRow(page, "Continue Maya Okafor Draft · 0 of 6 photos").click();

    await expectStep(page, "Pressure scan");
  });

  test("a draft is deleted only after a confirmation", async ({
    openApp,
    clinician,
  }) => {
    const page = await openApp(clinician);
    await leaveDraft(page, "Maya Okafor");

    await getButton(page, "Delete draft for Maya Okafor").click();
    await getButton(getDialog(page, "Delete this draft?"), "Cancel").click();
    await getButton(page, "Delete draft for Maya Okafor").click();
    await getButton(getDialog(page, "Delete this draft?"), "Delete").click();

    await expect(getRow(page, "Continue Maya Okafor")).toBeHidden();
  });

  test("a damaged draft can be recovered", async ({
    backend,
    openApp,
    clinician,
  }) => {
    const page = await openApp(clinician);
    await leaveDraft(page, "Maya Okafor");
    await expect
      .poll(
        async () =>
          (await clinician.api.listOrders({ status: ["draft"] })).items,
      )
      .toHaveLength(1);
    await page.goto(`${backend.url}/health`);
    await damageStoredRecords(page, "/drafts/");
    await page.goto("./orders");
    await expect(
      getVisibleText(page, "A draft couldn't be opened"),
    ).toBeVisible();
    await auditScreen(page, "orders-damaged-draft");

    await getButton(page, "Recover photos").click();

    await expectStep(page, "Patient");
  });
});
