import { GUIDED_SLOTS } from "@solewright/domain";
import { CLINIC_ADDRESS, expect, placeOrder } from "../support";
import {
  getPhotoTile,
  installSampleCamera,
  pickFiles,
  pickSamplePhotos,
  takePhotos,
} from "../support/camera";
import {
  createPhotoFiles,
  getRegion,
  recordPayment,
  waitForPhotos,
} from "../support/order-detail";
import { waitUntilStored } from "../support/stored-files";
import {
  addNewPatient,
  advanceToStep,
  expectStep,
  fillDetails,
  fillRequiredFields,
  getButton,
  getTextbox,
  getVisibleText,
  startOrder,
  submitOrder,
} from "../support/wizard";
import { OFFLINE_BANNER, test } from "./fixtures";

test("check 9: an offline draft resumes at the same step after the browser is closed and reopened", async ({
  page,
  device,
}) => {
  await startOrder(page);
  await device.setOffline(true);
  await pickSamplePhotos(page);
  await advanceToStep(page, "Details");
  await fillDetails(page);
  await waitUntilStored(page, "/drafts/", "heel_pain");

  page = await device.restart();

  await expectStep(page, "Details");
  await expect(getTextbox(page, "Shoe size")).toHaveValue("39.5");
  await advanceToStep(page, "Review");
  await expect(getVisibleText(page, "6 of 6 taken")).toBeVisible();
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getButton(page, "Submit order")).toBeDisabled();
});

test("three photos survive a restart with the camera on the fourth slot, and upload later", async ({
  page,
  device,
}) => {
  const takenSlots = GUIDED_SLOTS.slice(0, 3);
  await installSampleCamera(page.context());
  await page.reload();
  await startOrder(page);
  await device.setOffline(true);
  await getButton(page, "Take 6 photos").click();
  await takePhotos(page, takenSlots.length);
  await waitUntilStored(page, "/drafts/", takenSlots.at(-1));

  page = await device.restart();

  await expectStep(page, "Photos");
  for (const slot of takenSlots)
    await waitForPhotos(getPhotoTile(page, slot, "waiting to upload"), 1);
  await device.setOffline(false);
  for (const slot of takenSlots)
    await expect(getPhotoTile(page, slot, "uploaded")).toBeVisible();
});

test("a whole order for a new patient is prepared in an app that was opened offline", async ({
  page,
  device,
  clinician,
}) => {
  await waitUntilStored(page, "/queries/clinic/", CLINIC_ADDRESS.line1);
  await device.setOffline(true);
  page = await device.restart();

  await getButton(page.getByRole("navigation"), "New order").click();
  await addNewPatient(page, "Idris Bello");
  await pickSamplePhotos(page);
  await fillRequiredFields(page);
  await device.setOffline(false);

  expect(await submitOrder(page, clinician)).toMatchObject({
    patientName: "Idris Bello",
    shipAddress: CLINIC_ADDRESS,
  });
});

test("the last known orders and patients show offline, without a visit to Patients", async ({
  page,
  device,
  clinician,
}) => {
  await placeOrder(clinician, { patientName: "Tom Walsh" });
  await waitUntilStored(page, "/queries/order-list/", "Tom Walsh");
  await waitUntilStored(page, "/queries/patient-list/", "Maya Okafor");
  await device.setOffline(true);

  page = await device.restart();

  await expect(getVisibleText(page, "Tom Walsh")).toBeVisible();
  await startOrder(page, "Maya Okafor");
});

test("a queued payment and follow-up survive a restart and arrive once", async ({
  page,
  device,
  clinician,
}) => {
  const order = await placeOrder(clinician);
  await page.goto(`./orders/${order.id}`);
  await waitUntilStored(page, "/queries/order/", order.number);
  await device.setOffline(true);
  await recordPayment(page, "120");
  await getButton(page, "Add follow-up").click();
  await getTextbox(page, "Note").fill("Rubs at the heel");
  await pickFiles(page, getButton(page, "Gallery"), await createPhotoFiles(1));
  await expect(getButton(page, "Remove photo 1")).toBeVisible();
  await getButton(page, "Send follow-up").click();
  await expect(getRegion(page, "Follow-ups")).toContainText("Waiting to send");

  page = await device.restart(`orders/${order.id}`);

  await expect(getRegion(page, "Paid")).toContainText(
    /120.00 EUR.*Waiting to send/,
  );
  await expect(getRegion(page, "Follow-ups")).toContainText(
    /Rubs at the heel.*Waiting to send/,
  );
  await device.setOffline(false);
  await expect
    .poll(() => clinician.api.getOrder(order.id))
    .toMatchObject({
      payments: [{ amountMinor: 12000 }],
      followUps: [{ note: "Rubs at the heel", mediaIds: [expect.any(String)] }],
    });
});
