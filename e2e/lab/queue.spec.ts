import { createClinician } from "../support";
import {
  auditScreen,
  DESKTOP,
  expect,
  getButton,
  getFilter,
  getRegion,
  getRow,
  getVisibleText,
  insertOrderCopies,
  LONG_NAME,
  NON_LATIN_NAME,
  placeOrder,
  test,
  waitForPhotos,
  waitUntilLive,
} from "../orders/fixtures";

function getOrderTitle(page, name) {
  return page.getByRole("heading", { name, exact: true });
}

test("an order arrives in an open, empty queue", async ({
  openApp,
  labMember,
  clinician,
}) => {
  const page = await openApp(labMember, DESKTOP);
  await waitUntilLive(page);
  await expect(getVisibleText(page, "No open orders")).toBeVisible();
  await auditScreen(page, "lab-empty");

  await placeOrder(clinician);

  await expect(getRow(page, "Maya Okafor")).toContainText(
    "ORD-000001 · Harbour Physio",
  );
});

test("the queue lists and counts open orders, oldest first", async ({
  openApp,
  labMember,
  clinician,
  patient,
}) => {
  const started = await placeOrder(clinician, { patientName: LONG_NAME });
  const cancelled = await placeOrder(clinician);
  await placeOrder(clinician, { patientName: NON_LATIN_NAME });
  await placeOrder(patient);
  await labMember.api.changeStatus(started.id, { to: "in_production" });
  await labMember.api.changeStatus(cancelled.id, { to: "cancelled" });

  const page = await openApp(labMember, DESKTOP);

  await expect(getRow(page, "ORD-")).toHaveText([
    /ORD-000001/,
    /ORD-000003/,
    /ORD-000004 · Direct/,
  ]);
  for (const name of ["Open 3", "Unread 0", "Submitted 2", "In production 1"])
    await expect(getFilter(page, name)).toBeVisible();
  await auditScreen(page, "lab-queue");
});

test("search finds orders by clinic", async ({
  backend,
  openApp,
  labMember,
  order,
}) => {
  const otherClinician = await createClinician(backend, {
    displayName: "Ben Ode",
    clinicName: "Northgate",
  });
  await placeOrder(otherClinician, { patientName: "Walter Achterberg" });
  const page = await openApp(labMember, DESKTOP);
  await expect(getRow(page, order.number)).toBeVisible();

  await page.keyboard.type("/northg");

  await expect(getRow(page, "ORD-")).toHaveText([/Walter Achterberg/]);
});

test("a search that misses under a filter offers all orders", async ({
  openApp,
  labMember,
  order,
}) => {
  await labMember.api.changeStatus(order.id, { to: "cancelled" });
  const page = await openApp(labMember, DESKTOP);
  await page.getByRole("searchbox").fill("okafor");
  await expect(getButton(page, "Search all orders")).toBeVisible();
  await auditScreen(page, "lab-no-match");

  await getButton(page, "Search all orders").click();

  await expect(getRow(page, "Maya Okafor")).toContainText("Cancelled");
});

test("a phone shows the queue and then the order", async ({
  openApp,
  labMember,
  patient,
}) => {
  const order = await placeOrder(patient);
  const page = await openApp(labMember);

  await getRow(page, order.number).click();
  await expect(getVisibleText(page, "Direct order")).toBeVisible();
  await expect(page.getByRole("searchbox")).toBeHidden();
  await waitForPhotos(getRegion(page, "Photos"), 6);
  await auditScreen(page, "lab-direct-order");

  await getButton(page, "Back").click();
  await expect(getRow(page, order.number)).toBeVisible();
});

test("the arrow keys move the selection and keep the selected row in view", async ({
  backend,
  openApp,
  labMember,
  order,
}) => {
  await insertOrderCopies(backend, order, 20);
  const page = await openApp(labMember, DESKTOP);
  await expect(getRow(page, "Patient 20")).toBeAttached();

  for (let index = 0; index < 16; index++)
    await page.keyboard.press("ArrowDown");
  await page.keyboard.press("ArrowUp");

  await expect(getOrderTitle(page, "Patient 14")).toBeVisible();
  await expect(getRow(page, "Patient 14")).toBeFocused();
  await expect(getRow(page, "Patient 14")).toBeInViewport();
});

test("an order goes into production by keyboard alone", async ({
  openApp,
  labMember,
  order,
}) => {
  const page = await openApp(labMember, DESKTOP);
  await expect(getRow(page, order.number)).toBeVisible();

  await page.keyboard.press("ArrowDown");
  await expect(getButton(page, "Start production")).toBeVisible();
  await page.keyboard.press("ArrowRight");
  await page.keyboard.press("Enter");
  await getButton(page.getByRole("dialog"), "Start production").press("Enter");
  await expect(getRow(page, order.number)).toContainText("In production");
  await page.keyboard.press("ArrowLeft");

  await expect(getRow(page, order.number)).toBeFocused();
});

test("the arrow keys pause under a dialog and on another screen", async ({
  openApp,
  labMember,
  clinician,
  order,
}) => {
  await placeOrder(clinician, { patientName: "Priya Raman" });
  const page = await openApp(labMember, DESKTOP);
  await getRow(page, order.number).click();

  await getButton(page, "Start production").click();
  await expect(getButton(page, "Cancel")).toBeVisible();
  await page.keyboard.press("ArrowDown");
  await getButton(page, "Cancel").click();
  await getButton(page, "Settings").click();
  await expect(getButton(page, "Back")).toBeVisible();
  await page.keyboard.press("ArrowDown");
  await getButton(page, "Back").click();

  await expect(getOrderTitle(page, order.patientName)).toBeVisible();
});

test("a queue of 5,000 orders loads further pages and mounts only the rows near the viewport", async ({
  backend,
  openApp,
  labMember,
  order,
}) => {
  await insertOrderCopies(backend, order, 5000);
  const page = await openApp(labMember, DESKTOP);
  await getRow(page, order.number).hover();

  const laterRow = page.getByText(/^Patient [3-9]\d\d$/).first();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await laterRow.isVisible()).toBe(true);
  }).toPass({ intervals: [50] });

  expect(await page.getByText(/^Patient \d+$/).count()).toBeLessThan(100);
});
