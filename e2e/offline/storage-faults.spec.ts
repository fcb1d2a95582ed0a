import { GUIDED_SLOTS } from "@solewright/domain";
import { deleteStaleDrafts } from "../../server/src/orders/draft-queries";
import { addPatient, createColleague, expect } from "../support";
import { getPhotoTile, pickFiles, pickSamplePhotos } from "../support/camera";
import { createPhotoFiles } from "../support/order-detail";
import { damageStoredRecords, waitUntilStored } from "../support/stored-files";
import {
  advanceToStep,
  expectStep,
  fillRequiredFields,
  getButton,
  getDraftId,
  getTextbox,
  getVisibleText,
  prepareOrder,
  startOrder,
  submitOrder,
} from "../support/wizard";
import { OFFLINE_BANNER, test } from "./fixtures";

/** Lowers Chromium's own storage quota. Returns a function that restores it. */
async function exhaustQuota(page) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send("Storage.overrideQuotaForOrigin", {
    origin,
    quotaSize: 1,
  });
  return () => session.send("Storage.overrideQuotaForOrigin", { origin });
}

test("a full disk replaces the claim that the draft is saved, until a later save succeeds", async ({
  page,
  device,
}) => {
  await startOrder(page);
  await advanceToStep(page, "Details");
  await waitUntilStored(page, "/drafts/", '"step":"details"');
  // IndexedDB caches its free space, so the quota is lowered before the database opens.
  page = await device.restart("../health");
  const restoreQuota = await exhaustQuota(page);
  await page.goto("./");
  await device.setOffline(true);

  await getTextbox(page, "Shoe size").fill("41");

  await expect(page.getByRole("alert")).toContainText("Not saved");
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeHidden();
  await restoreQuota();
  await page.getByRole("radio", { name: "Athletic" }).click();
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  page = await device.restart();
  await expect(getTextbox(page, "Shoe size")).toHaveValue("41");
});

test("a photo that a full disk refuses is reported and leaves its slot empty", async ({
  page,
  device,
}) => {
  await startOrder(page);
  await pickSamplePhotos(page, ["foot_top_l"]);
  await waitUntilStored(page, "/drafts/", '"isUploaded":true');
  page = await device.restart("../health");
  await exhaustQuota(page);
  await page.goto("./");

  await pickFiles(
    page,
    getButton(page, "Choose from gallery"),
    await createPhotoFiles(1),
  );

  await expect(getVisibleText(page, /space/).first()).toBeVisible();
  await expect(getPhotoTile(page, "foot_top_r", "add photo")).toBeVisible();
});

test("a damaged draft's photos are recovered, and the other draft is untouched", async ({
  page,
  device,
  clinician,
}) => {
  await startOrder(page);
  await pickSamplePhotos(page, GUIDED_SLOTS.slice(0, 2));
  await getButton(page, "Close").click();
  const patient = await addPatient(clinician, { fullName: "Tom Walsh" });
  await page.goto(`./new-order?patientId=${patient.id}`);
  await pickSamplePhotos(page);
  await waitUntilStored(page, "/drafts/", GUIDED_SLOTS.at(-1));
  const draftId = getDraftId(page);
  await page.goto("../health");
  await damageStoredRecords(page, draftId);

  page = await device.restart();

  await expect(
    page.getByRole("button", { name: /Continue Maya Okafor/ }),
  ).toContainText("2 of 6 photos");
  await getButton(page, "Recover photos").click();
  await page.getByRole("button", { name: "Tom Walsh" }).click();
  await expectStep(page, "Photos");
  await fillRequiredFields(page);
  expect((await submitOrder(page, clinician)).media).toHaveLength(6);
});

test("a draft whose patient a colleague deleted goes to another patient", async ({
  page,
  device,
  backend,
  clinician,
}) => {
  await waitUntilStored(page, "/queries/patient-list/", "Maya Okafor");
  await device.setOffline(true);
  await prepareOrder(page);
  const colleague = await createColleague(backend, clinician);
  await colleague.api.deletePatient(clinician.patient.id);
  await addPatient(colleague, { fullName: "Maya Adeyemi" });

  await device.setOffline(false);

  await getButton(page, "Choose another patient").click();
  await page.getByRole("button", { name: "Maya Adeyemi" }).click();
  await getButton(page, "Change patient").click();
  await expectStep(page, "Review");
  expect((await submitOrder(page, clinician)).patientName).toBe("Maya Adeyemi");
});

test("a draft is submitted whole after the server's clean-up removed its copy", async ({
  page,
  device,
  backend,
  clinician,
}) => {
  await prepareOrder(page);
  await expect(getVisibleText(page, "6 of 6 uploaded")).toBeVisible();
  await waitUntilStored(page, "/drafts/", '"step":"review"');
  await deleteStaleDrafts(backend.pool, new Date());
  expect((await clinician.api.listOrders({ status: ["draft"] })).items).toEqual(
    [],
  );

  page = await device.restart();

  expect((await submitOrder(page, clinician)).media).toHaveLength(6);
});
