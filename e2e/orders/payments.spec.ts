import {
  auditScreen,
  chooseCurrency,
  DESK,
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
  deskPage,
}) => {
  await recordPayment(orderPage, "120.00");
  await recordPayment(orderPage, "30.00");

  await expect(getPaidTotal(orderPage)).toHaveText("150.00 EUR");
  await expect(getPaidTotal(deskPage)).toHaveText("150.00 EUR");
});

test("amounts are read in either decimal convention", async ({
  orderPage: page,
  clinician,
  order,
}) => {
  for (const amount of ["120,50", "120.50", "1.200,50", "1,200.50", "19.99"])
    await recordPayment(page, amount);
  await recordPayment(page, "1200", "JPY");

  await expect(getPaidTotal(page)).toHaveText("2,661.99 EUR1,200 JPY");
  const { payments } = await clinician.api.getOrder(order.id);
  expect(payments.map(({ amountMinor }) => amountMinor)).toEqual([
    12050, 12050, 120050, 120050, 1999, 1200,
  ]);
});

for (const [amount, currency, message] of [
  ["1,200", "EUR", "could mean thousands or decimals"],
  ["12.5", "JPY", "This currency has no decimals."],
]) {
  test(`${amount} ${currency} is refused with its cause`, async ({
    orderPage: page,
  }) => {
    await recordPayment(page, amount, currency);

    await expect(page.getByRole("alert")).toContainText(message);
    await expect(getTextbox(page, "Amount")).toBeFocused();
  });
}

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
  const page = await openApp(clinician, DESK);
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

test("the lab's total says how much the patient reported", async ({
  openApp,
  patient,
  labMember,
}) => {
  const order = await placeOrder(patient);
  await recordPaymentByApi(patient, order, 3000);
  await recordPaymentByApi(labMember, order, 12_000);

  const page = await openOrder(openApp, labMember, order);

  await expect(getPaidTotal(page)).toHaveText("150.00 EUR");
  await expect(getRegion(page, "Paid")).toContainText(
    "30.00 EUR of this was reported by the patient.",
  );
});

test("a patient cannot void the lab's payment", async ({
  openApp,
  patient,
  labMember,
}) => {
  const order = await placeOrder(patient);
  await recordPaymentByApi(patient, order, 3000);
  await recordPaymentByApi(labMember, order, 12_000);

  const page = await openOrder(openApp, patient, order);

  await expect(getButton(page, /^Void/)).toHaveAccessibleName("Void 30.00 EUR");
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
