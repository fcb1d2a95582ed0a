import {
  auditScreen,
  damageStoredRecords,
  disconnectNetwork,
  expect,
  getButton,
  getDialog,
  getRegion,
  getRow,
  recordPayment,
  test,
  writeFollowUp,
} from "./fixtures";

const REFUSAL = {
  status: 409,
  json: { code: "id_conflict", message: "The lab refused this." },
};

async function recordRefusedPayment(page) {
  await page.route("**/payments", (route) => route.fulfill(REFUSAL), {
    times: 1,
  });
  await recordPayment(page, "120");
  await expect(getRegion(page, "Paid")).toContainText(
    "Not sent. The lab refused this.",
  );
}

test("an order first opened offline takes a payment and a follow-up, which arrive on reconnect", async ({
  openApp,
  clinician,
  labPage,
}) => {
  const page = await openApp(clinician);
  await expect(getRow(page, "Maya Okafor")).toBeVisible();
  await disconnectNetwork(page);
  await getRow(page, "Maya Okafor").click();
  await recordPayment(page, "120");
  await writeFollowUp(page, "Paid at the desk");
  await expect(getRegion(page, "Paid")).toContainText(
    /Not loaded yet.*120.00 EUR.*Waiting to send/,
  );
  await expect(getRegion(page, "Follow-ups")).toContainText(
    /Paid at the desk.*Waiting to send/,
  );
  await auditScreen(page, "outbox-waiting");
  await getButton(page, "Back").click();
  await expect(getRow(page, "Maya Okafor")).toContainText("Waiting to send");

  await page.context().setOffline(false);

  await expect(getRow(page, "Maya Okafor")).not.toContainText(
    "Waiting to send",
  );
  await expect(getRegion(labPage, "Paid")).toContainText("1 payment recorded");
  await expect(getRegion(labPage, "Follow-ups")).toContainText(
    "Paid at the desk",
  );
});

test("Discard lets the items behind a refused one through", async ({
  orderPage: page,
  clinician,
  order,
}) => {
  await recordRefusedPayment(page);
  await writeFollowUp(page, "Black top cover");
  await expect(getRegion(page, "Follow-ups")).toContainText(
    "Waiting for an earlier item",
  );
  await getButton(page, "Discard").scrollIntoViewIfNeeded();
  await auditScreen(page, "outbox-refused");

  await getButton(page, "Discard").click();
  await getButton(getDialog(page, "Discard this?"), "Discard").click();

  await expect
    .poll(() => clinician.api.getOrder(order.id))
    .toMatchObject({ payments: [], followUps: [{ note: "Black top cover" }] });
});

test("a proxy's error page leaves the item waiting with a readable reason", async ({
  orderPage: page,
}) => {
  await page.route("**/payments", (route) =>
    route.fulfill({
      status: 502,
      contentType: "text/html",
      body: "<h1>Bad Gateway</h1>",
    }),
  );

  await recordPayment(page, "120");

  await expect(getRegion(page, "Paid")).toContainText(
    "Waiting to send. Solewright is unavailable for a moment.",
  );
});

test("a damaged item asks to be entered again", async ({
  backend,
  orderPage: page,
  order,
}) => {
  await recordRefusedPayment(page);
  await page.goto(`${backend.url}/health`);
  await damageStoredRecords(page, "/outbox/");
  await page.goto(`./orders/${order.id}`);
  await expect(page.getByRole("alert")).toContainText("Please enter it again.");

  await getButton(page, "Discard").click();

  await expect(page.getByRole("alert")).toBeHidden();
});
