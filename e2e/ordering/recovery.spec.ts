import { auditScreen, createColleague, expect } from "../support";
import { pickSamplePhotos } from "../support/camera";
import {
  addNewPatient,
  advanceToStep,
  expectStep,
  fillRequiredFields,
  getButton,
  getDraftId,
  getShownOrder,
  getTextbox,
  getVisibleText,
  prepareOrder,
  startOrder,
  submitOrder,
} from "../support/wizard";
import { test } from "./fixtures";

/** Ends on the Patient step, with the clinic's records already on the device. */
async function startOrderOffline(page) {
  await expect(getVisibleText(page, "Harbour Physio")).toBeVisible();
  await getButton(page.getByRole("navigation"), "New order").click();
  await expect(page.getByRole("button", { name: "Maya Okafor" })).toBeVisible();
  await page.context().setOffline(true);
  await expect(
    getVisibleText(page, "You're offline — your draft is saved"),
  ).toBeVisible();
}

test("a patient added offline is offered for the next order", async ({
  page,
}) => {
  await startOrderOffline(page);
  await addNewPatient(page, "Idris Bello");
  await getButton(page, "Close").click();
  await startOrder(page, "Idris Bello");

  await expect(
    getVisibleText(page, /Idris Bello\s*· Step 2 of 8/),
  ).toBeVisible();
});

test("a patient whom a colleague deleted can be added again", async ({
  page,
  clinician,
  backend,
}) => {
  const colleague = await createColleague(backend, clinician);
  await startOrderOffline(page);
  await page.getByRole("button", { name: "Maya Okafor" }).click();
  await pickSamplePhotos(page);
  await fillRequiredFields(page);
  await auditScreen(page, "review-offline");
  await colleague.api.deletePatient(clinician.patient.id);
  await page.context().setOffline(false);

  await expect(
    getVisibleText(page, "Maya Okafor was deleted from your patient list"),
  ).toBeVisible();
  await auditScreen(page, "review-patient-deleted");
  await getButton(page, "Add patient again").click();
  expect(await submitOrder(page, clinician)).toMatchObject({
    patientName: "Maya Okafor",
  });
});

test("a failed save is shown, and Retry stores what was typed", async ({
  page,
}) => {
  await startOrder(page);
  await advanceToStep(page, "Details");
  const originalPut = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full", "QuotaExceededError");
    };
    return put;
  });
  await getTextbox(page, "Shoe size").fill("41");
  await expect(page.getByRole("alert")).toContainText("Not saved");
  await auditScreen(page, "details-save-failure");

  await originalPut.evaluate(
    (put) => void (IDBObjectStore.prototype.put = put),
  );
  await getButton(page, "Retry").click();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await page.reload();
  await expect(getTextbox(page, "Shoe size")).toHaveValue("41");
});

test("a draft edited after an unconfirmed submit points to the placed order", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  await page.route("**/orders/*/status", (route) =>
    route.fulfill({ status: 504 }),
  );
  await getButton(page, "Submit order").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await getButton(page, "Edit Details").click();
  await getTextbox(page, "Shoe size").fill("41");
  await getButton(page, "Done").click();
  await expectStep(page, "Review");
  await clinician.api.changeStatus(getDraftId(page), { to: "submitted" });

  await expect(
    getVisibleText(page, "ORD-000001 is already with the lab"),
  ).toBeVisible();
  await auditScreen(page, "review-already-placed");
  await getButton(page, "Open order").click();
  expect(await getShownOrder(page, clinician)).toMatchObject({
    shoeSize: 39.5,
  });
});
