import { readFile } from "node:fs/promises";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import {
  addFollowUpByApi,
  auditScreen,
  chooseMenuAction,
  expect,
  getButton,
  getDialog,
  getRegion,
  getRow,
  getTextbox,
  getVisibleText,
  LONG_NAME,
  openOrder,
  PDF_BYTES,
  placeOrder,
  recordPaymentByApi,
  test,
  waitForPhotos,
} from "./fixtures";

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

test("an order shows every field and file", async ({
  openApp,
  clinician,
  labMember,
}) => {
  await labMember.api.saveLabProfile({
    name: "Northlight Orthotics",
    contact: "+353 91 555 0100",
    note: "Ten working days.",
  });
  const files = {
    foot_scale: await renderSamplePhoto("foot_scale"),
    shoe: await renderSamplePhoto("shoe"),
    pressure_scan: await renderSamplePhoto("pressure_scan"),
  };
  const order = await placeOrder(clinician, {
    files,
    patientName: LONG_NAME,
    shoeSizeSystem: "US",
    shoeSize: 8,
    shoeSizeScale: "women",
    concerns: ["heel_pain", "low_arches"],
    concernNotes: "Worse after <b>long</b> runs",
    weightKg: 64,
    neededBy: "2099-01-21",
    reference: "PO-77",
    shipAddress: {
      recipient: "Praxis Nord",
      line1: "Hauptstraße 1",
      city: "Dresden",
      postcode: "01067",
      country: "DE",
    },
  });

  const page = await openOrder(openApp, clinician, order, {
    timezoneId: "America/Los_Angeles",
  });

  for (const text of [
    "Insoles ×2",
    "US 8 Women's · Athletic",
    "Heel pain, Low arches",
    "Worse after <b>long</b> runs",
    "64 kg",
    "21 Jan 2099",
    "12 Mar 1984",
    "PO-77",
  ])
    await expect(getRegion(page, "Details")).toContainText(text);
  for (const text of [
    order.prescription,
    "Dresden, 01067, Germany",
    "Northlight Orthotics",
    "Submitted by Ana Ferreira",
    "Foot scale",
    "Pressure scan",
  ])
    await expect(getVisibleText(page, text)).toBeVisible();
  await waitForPhotos(getRegion(page, "Photos"), 8);
  await auditScreen(page, "order-detail");
});

test("the viewer downloads the photo that it shows", async ({
  orderPage: page,
}) => {
  await getButton(page, "Right, heel").click();
  await expect(getButton(page, "Download")).toBeVisible();
  await auditScreen(page, "order-viewer");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Download").click(),
  ]);

  expect(download.suggestedFilename()).toBe("ORD-000001-right-heel.jpg");
});

test("a PDF scan is handed to the system byte for byte", async ({
  openApp,
  clinician,
}) => {
  const order = await placeOrder(clinician, {
    files: { pressure_scan: PDF_BYTES },
  });
  const page = await openOrder(openApp, clinician, order);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getRow(page, "Pressure scan PDF").click(),
  ]);

  expect(await readFile(await download.path())).toEqual(PDF_BYTES);
});

test("thumbnails load after the access token has expired", async ({
  backend,
  openApp,
  clinician,
  order,
}) => {
  const page = await openApp(clinician);
  await page.route(
    `**/orders/${order.id}`,
    async (route) => {
      const response = await route.fetch();
      backend.advanceClock(ACCESS_TOKEN_LIFETIME_MS + 1000);
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  const refusal = page.waitForResponse(
    (response) =>
      response.url().includes("/media/") && response.status() === 401,
  );

  await getRow(page, order.patientName).click();

  await refusal;
  await waitForPhotos(getRegion(page, "Photos"), 6);
});

test("a clinician cancels a submitted order with a reason", async ({
  orderPage: page,
}) => {
  await getButton(page, "More actions").click();
  await auditScreen(page, "order-menu");
  await getButton(page, "Cancel order").click();
  await getTextbox(page, "Reason (optional)").fill("Ordered twice");
  await auditScreen(page, "order-cancel");

  await getButton(
    getDialog(page, "Cancel ORD-000001?"),
    "Cancel order",
  ).click();

  await expect(getRegion(page, "Timeline")).toContainText(
    /Cancelled by Ana Ferreira.*Ordered twice/,
  );
  await auditScreen(page, "order-cancelled");
});

test("a cancellation that comes too late shows the server's message and the new status", async ({
  openApp,
  clinician,
  labMember,
  order,
}) => {
  const page = await openOrder(openApp, clinician, order, {
    prepareContext: (context) => context.routeWebSocket("**/live", () => {}),
  });
  await chooseMenuAction(page, "Cancel order");
  await labMember.api.changeStatus(order.id, { to: "in_production" });

  await getButton(
    getDialog(page, "Cancel ORD-000001?"),
    "Cancel order",
  ).click();

  await expect(page.getByRole("alert")).toHaveText(
    "Someone else has just changed this order's status.",
  );
  await expect(getRegion(page, "Timeline")).toContainText(
    "In production by Marta Keller",
  );
});

test("a link to someone else's order leads back home", async ({
  openApp,
  patient,
  order,
}) => {
  const page = await openApp(patient, { path: `orders/${order.id}` });
  await expect(
    getVisibleText(page, "We couldn't find that order."),
  ).toBeVisible();
  await auditScreen(page, "order-not-found");

  await getButton(page, "Back").click();

  await expect(getButton(page, "Scan my feet")).toBeVisible();
});

test("values that a newer server has added are shown as they are", async ({
  backend,
  openApp,
  clinician,
  order,
}) => {
  await recordPaymentByApi(clinician, order, 500);
  await addFollowUpByApi(clinician, order, { note: "Hello" });
  const storedJson = JSON.stringify(await clinician.api.getOrder(order.id));
  const newValues = {
    submitted: "on_hold",
    insole: "slipper",
    heel_pain: "cold_feet",
    athletic: "clog",
    card: "voucher",
    clinician: "courier",
    foot_top_l: "foot_sole_l",
  };
  const body = storedJson.replace(
    /"(\w+)"/g,
    (_, value) => `"${newValues[value] ?? value}"`,
  );

  const page = await openOrder(openApp, clinician, order, {
    prepareContext: (context) =>
      context.route(`${backend.url}/orders/${order.id}`, (route) =>
        route.fulfill({ contentType: "application/json", body }),
      ),
  });

  for (const value of Object.values(newValues))
    await expect(getVisibleText(page, value).first()).toBeVisible();
});
