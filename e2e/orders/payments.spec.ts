import {
  auditScreen,
  chooseCurrency,
  DESKTOP,
  expect,
  getButton,
  getDialog,
  getRegion,
  getRow,
  getTextbox,
  LONG_NAME,
  openOrder,
  placeOrder,
  recordPayment,
  recordPaymentByApi,
  test,
} from "./fixtures";

function getPaidTotal(page) {
  return page.getByRole("group", { name: "Paid total" });
}

test("check 8: 120.00 EUR and 30.00 EUR add up to 150.00 EUR", async ({
  orderPage,
  labPage,
}) => {
  await recordPayment(orderPage, "120.00");
  await recordPayment(orderPage, "30.00");

  await expect(getPaidTotal(orderPage)).toHaveText("150.00 EUR");
  await expect(getPaidTotal(labPage)).toHaveText("150.00 EUR");
});

test("a press that blurs an invalid amount shows the error and still reaches its control", async ({
  orderPage: page,
}) => {
  // At this height the sheet scrolls, so a new error pushes the controls down.
  await page.setViewportSize({ width: 360, height: 640 });
  await getButton(page, "Record payment").click();
  await getTextbox(page, "Amount").fill("1,200");

  await page.getByRole("radio", { name: "Cash" }).click({ delay: 200 });

  await expect(page.getByRole("radio", { name: "Cash" })).toBeChecked();
  await expect(page.getByRole("alert")).toContainText(
    "could mean thousands or decimals",
  );
});

test("an empty form names each missing field", async ({ orderPage: page }) => {
  await getButton(page, "Record payment").click();
  await auditScreen(page, "payment-sheet");

  await getButton(page, "Save payment").click();

  await expect(page.getByRole("alert")).toHaveText([
    "Enter the amount.",
    "Choose the currency.",
    "Choose how it was paid.",
  ]);
  await auditScreen(page, "payment-sheet-errors");
});

test("the currency and method are remembered for another order, and nothing else is", async ({
  openApp,
  clinician,
  order,
}) => {
  await placeOrder(clinician, { patientName: LONG_NAME });
  const page = await openApp(clinician, DESKTOP);
  await getRow(page, order.patientName).click();
  await recordPayment(page, "45", "GBP");
  await expect(getPaidTotal(page)).toHaveText("45.00 GBP");

  await getRow(page, LONG_NAME).click();
  await getButton(page, "Record payment").click();

  await expect(
    page.getByRole("button", { name: "Currency: GBP" }),
  ).toBeVisible();
  await expect(page.getByRole("radio", { name: "Card" })).toBeChecked();
  await expect(getTextbox(page, "Amount")).toHaveValue("");
  await auditScreen(page, "payment-sheet-remembered");
});

test("a payment at 00:30 in Kolkata is dated that day", async ({
  openApp,
  clinician,
  order,
}) => {
  const page = await openOrder(openApp, clinician, order, {
    timezoneId: "Asia/Kolkata",
    prepareContext: (context) =>
      context.clock.install({ time: "2026-03-01T00:30:00+05:30" }),
  });

  await recordPayment(page, "10");

  await expect(getRegion(page, "Paid")).toContainText(
    "Card · 1 Mar 2026Recorded by Ana Ferreira",
  );
});

test("a voided payment stays listed outside the total", async ({
  openApp,
  clinician,
  order,
}) => {
  await recordPaymentByApi(clinician, order, 120_000);
  await recordPaymentByApi(clinician, order, 12_000);
  const page = await openOrder(openApp, clinician, order);

  await getButton(page, "Void 1,200.00 EUR").click();
  await getTextbox(page, "Reason").fill("Typed an extra zero");
  await auditScreen(page, "payment-void");
  await getButton(page, "Void payment").click();

  await expect(getPaidTotal(page)).toHaveText("120.00 EUR");
  await expect(getRegion(page, "Paid").getByText("1,200.00 EUR")).toHaveCSS(
    "text-decoration-line",
    "line-through",
  );
  await expect(getRegion(page, "Paid")).toContainText(
    "Voided by Ana Ferreira: Typed an extra zero",
  );
});

test("the focused field and the save button stay above a 300 px keyboard", async ({
  orderPage: page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await getButton(page, "Record payment").click();
  await chooseCurrency(page, "EUR");
  await getTextbox(page, "Reference (optional)").focus();

  await page.setViewportSize({ width: 360, height: 340 });

  await expect(getTextbox(page, "Reference (optional)")).toBeInViewport({
    ratio: 1,
  });
  await expect(
    getButton(getDialog(page, "Record payment"), "Save payment"),
  ).toBeInViewport({ ratio: 1 });
});

test("the save button clears bottom insets of 24 and 48 px", async ({
  orderPage: page,
}) => {
  const session = await page.context().newCDPSession(page);
  await page.setViewportSize({ width: 360, height: 640 });
  const getButtonBottom = () =>
    getButton(page, "Save payment").evaluate(
      (button) => button.getBoundingClientRect().bottom,
    );

  for (const bottom of [24, 48]) {
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: { bottom },
    });
    await getButton(page, "Record payment").click();
    await expect.poll(getButtonBottom).toBeLessThan(640 - bottom);
    await getButton(page, "Close").click();
  }
});
