import {
  auditScreen,
  createClinician,
  createDirectPatient,
  createLabMember,
  expect,
  placeOrder,
  test,
} from "../support";
import { installSampleCamera, takePhotos } from "../support/camera";
import {
  advanceToStep,
  chooseCountry,
  expectStep,
  fillAddress,
  fillDetails,
  getButton,
  getTextbox,
  getVisibleText,
  submitOrder,
} from "../support/wizard";

async function startScan(page, answer) {
  await page.getByRole("button", { name: "Scan my feet" }).click();
  await page.getByRole("radio", { name: answer }).click();
}

test("check 10: a direct order ships to the patient and no clinic sees it", async ({
  backend,
  openApp,
}) => {
  const patient = await createDirectPatient(backend);
  const clinician = await createClinician(backend);
  const page = await openApp(patient, { prepareContext: installSampleCamera });

  await startScan(page, "Yes, I have help");
  await getButton(page, "Take 6 photos").click();
  await takePhotos(page);
  await expectStep(page, "Photos");
  await advanceToStep(page, "About your feet");
  await fillDetails(page);
  await advanceToStep(page, "Products");
  await page.getByRole("checkbox", { name: "Sandals" }).click();
  await advanceToStep(page, "Your address");
  await fillAddress(page);
  await chooseCountry(page);
  await advanceToStep(page, "Review");
  await expect(
    page.getByRole("progressbar", { name: "Step 7 of 7" }),
  ).toBeVisible();
  const order = await submitOrder(page, patient);

  expect(order).toMatchObject({
    channel: "direct",
    clinicId: null,
    prescription: "",
    shipTo: "patient",
    shipAddress: {
      recipient: "George Pappas",
      line1: "7 Seaview Terrace",
      country: "IE",
    },
  });
  expect((await clinician.api.listOrders({})).items).toEqual([]);
  await expect(clinician.api.getOrder(order.id)).rejects.toMatchObject({
    status: 404,
  });
});

test("a patient's next order has their address and no other destination", async ({
  backend,
  openApp,
}) => {
  const patient = await createDirectPatient(backend);
  await placeOrder(patient);
  const page = await openApp(patient);
  await startScan(page, "Yes, I have help");
  await advanceToStep(page, "Your address");

  await expect(getVisibleText(page, "7 Seaview Terrace")).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(0);
  await auditScreen(page, "direct-address-saved");
});

test("every step of a patient's wizard passes the screen audit", async ({
  backend,
  openApp,
}) => {
  const labMember = await createLabMember(backend);
  await labMember.api.saveLabProfile({
    name: "Corrib Orthotics",
    contact: "091 555 0142",
    note: "Insoles from 140 EUR. Ready in about ten working days.",
  });
  const page = await openApp(await createDirectPatient(backend), {
    path: "new-order",
  });
  await expect(
    page.getByRole("heading", { name: "Is someone helping you?" }),
  ).toBeVisible();
  await auditScreen(page, "direct-helper");

  await page.getByRole("radio", { name: "No, I'm on my own" }).click();
  await auditScreen(page, "direct-photos");
  await advanceToStep(page, "Pressure scan");
  await expect(
    getVisibleText(page, "Most people don't, and skip this step"),
  ).toBeVisible();
  await auditScreen(page, "direct-scan");
  await advanceToStep(page, "About your feet");
  await auditScreen(page, "direct-details");
  await advanceToStep(page, "Notes for the lab");
  await getTextbox(page, "Notes for the lab (optional)").fill(
    "For my daily walk.",
  );
  await auditScreen(page, "direct-notes");
  await advanceToStep(page, "Products");
  await auditScreen(page, "direct-products");
  await advanceToStep(page, "Your address");
  await auditScreen(page, "direct-address");
  await advanceToStep(page, "Review");
  await expect(getVisibleText(page, "Corrib Orthotics")).toBeVisible();
  await auditScreen(page, "direct-review");
});
