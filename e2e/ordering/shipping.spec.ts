import { CLINIC_ADDRESS, expect, placeOrder } from "../support";
import {
  advanceToStep,
  expectStep,
  fillAddress,
  getButton,
  getShownOrder,
  getTextbox,
  getVisibleText,
  prepareOrder,
  startOrder,
  submitOrder,
} from "../support/wizard";
import { test } from "./fixtures";

function chooseDestination(page, name) {
  return page.getByRole("radio", { name }).click();
}

async function changeClinicStreet(page) {
  await startOrder(page);
  await advanceToStep(page, "Shipping");
  await getButton(page, "Change address").click();
  await getTextbox(page, "Street address").fill("2 Dock Road");
}

async function getDefaultStreet({ api, clinic }) {
  return (await api.getClinic(clinic.id)).defaultAddress.line1;
}

test("check 6: a second order to the clinic has its address prefilled", async ({
  page,
  clinician,
}) => {
  await placeOrder(clinician, { patientId: clinician.patient.id });
  await prepareOrder(page);
  await getButton(page, "Back").click();
  await chooseDestination(page, "To the patient");
  await chooseDestination(page, "To the clinic");
  await expect(getVisibleText(page, "18 Quay Street")).toBeVisible();

  await advanceToStep(page, "Review");
  expect(await submitOrder(page, clinician)).toMatchObject({
    shipTo: "clinic",
    shipAddress: CLINIC_ADDRESS,
  });
});

test("Save as default changes the clinic's address", async ({
  page,
  clinician,
}) => {
  await changeClinicStreet(page);
  await getButton(page, "Next").click();
  await expect(
    page.getByRole("heading", { name: "Save as default?" }),
  ).toBeVisible();
  await getButton(page, "Save as default").click();

  await expectStep(page, "Review");
  await expect.poll(() => getDefaultStreet(clinician)).toBe("2 Dock Road");
});

test("Only this order, asked at Submit after leaving Shipping by Back, keeps the clinic's address", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  await getButton(page, "Edit Shipping").click();
  await getButton(page, "Change address").click();
  await getTextbox(page, "Street address").fill("2 Dock Road");
  await getButton(page, "Back").click();
  await getButton(page, "Submit order").click();
  await getButton(page, "Only this order").click();

  expect((await getShownOrder(page, clinician)).shipAddress.line1).toBe(
    "2 Dock Road",
  );
  expect(await getDefaultStreet(clinician)).toBe("18 Quay Street");
});

test("an open address form shows what another tab types", async ({ page }) => {
  await changeClinicStreet(page);
  const otherPage = await page.context().newPage();
  await otherPage.goto(page.url());
  await getButton(otherPage, "Change address").click();
  await getTextbox(otherPage, "Town or city").fill("Salthill");

  await expect(getTextbox(page, "Town or city")).toHaveValue("Salthill");
  await expect(getTextbox(otherPage, "Street address")).toHaveValue(
    "2 Dock Road",
  );
});

test("a patient's address typed at Shipping is offered next time", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  await getButton(page, "Edit Shipping").click();
  await chooseDestination(page, "To the patient");
  await fillAddress(page);
  await getButton(page, "Done").click();
  await submitOrder(page, clinician);
  await getButton(page, "Back").click();

  await startOrder(page);
  await advanceToStep(page, "Shipping");
  await chooseDestination(page, "To the patient");
  await expect(
    getVisibleText(
      page,
      "Maya Okafor 7 Seaview Terrace Howth D13 K2F5 Ireland",
    ),
  ).toBeVisible();
});
