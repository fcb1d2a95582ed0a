import { addPatient, expect } from "../support";
import { pickSamplePhotos } from "../support/camera";
import {
  advanceToStep,
  getButton,
  getTextbox,
  getVisibleText,
  prepareOrder,
  PRESCRIPTION,
  startOrder,
  submitOrder,
} from "../support/wizard";
import { test } from "./fixtures";

async function openStep(page, title) {
  await startOrder(page);
  await advanceToStep(page, title);
}

test("a search without a match fills in the new patient's name", async ({
  page,
}) => {
  await page.goto("./new-order");
  await page
    .getByRole("searchbox", { name: "Search patients" })
    .fill("Idris Bello");
  await expect(getVisibleText(page, "Nobody by that name")).toBeVisible();
  await getButton(page, "New patient").click();

  await expect(getTextbox(page, "Full name")).toHaveValue("Idris Bello");
});

test("moving photos to another patient needs a confirmation", async ({
  page,
  clinician,
}) => {
  await addPatient(clinician, { fullName: "Idris Bello" });
  await startOrder(page);
  await pickSamplePhotos(page, ["foot_top_l"]);
  await getButton(page, "Back").click();

  await page.getByRole("button", { name: "Idris Bello" }).click();
  await getButton(page, "Cancel").click();
  await expect(
    getVisibleText(page, /Maya Okafor\s*· Step 1 of 8/),
  ).toBeVisible();

  await page.getByRole("button", { name: "Idris Bello" }).click();
  await getButton(page, "Change patient").click();
  await expect(
    getVisibleText(page, /Idris Bello\s*· Step 2 of 8/),
  ).toBeVisible();
});

test("a size typed with a comma steps on in halves", async ({ page }) => {
  await openStep(page, "Details");
  await getTextbox(page, "Shoe size").fill("42,5");
  await getButton(page, "Increase size").click();

  await expect(getTextbox(page, "Shoe size")).toHaveValue("43");
});

test("a size outside its system's range is named until the system fits", async ({
  page,
}) => {
  await openStep(page, "Details");
  await getTextbox(page, "Shoe size").fill("8");
  await getTextbox(page, "Shoe size").blur();
  await expect(page.getByRole("alert")).toHaveText(
    "EU sizes run from 16 to 52, in half steps.",
  );

  await page.getByRole("radio", { name: "UK" }).click();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("the next order remembers the size system but not the size", async ({
  page,
}) => {
  await openStep(page, "Details");
  await page.getByRole("radio", { name: "UK" }).click();
  await getTextbox(page, "Shoe size").fill("8");
  await getButton(page, "Close").click();

  await openStep(page, "Details");
  await expect(page.getByRole("radio", { name: "UK" })).toBeChecked();
  await expect(getTextbox(page, "Shoe size")).toBeEmpty();
});

test("the size scale, rarer concerns and More for the lab reach the order", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  await getButton(page, "Edit Details").click();
  await page.getByRole("radio", { name: "US", exact: true }).click();
  await getTextbox(page, "Shoe size").fill("8,5");
  await page.getByRole("radio", { name: "Women's" }).click();
  await getButton(page, "More…").click();
  await page.getByRole("checkbox", { name: "Hard skin" }).click();
  await getTextbox(page, "Other concerns").fill("Worse after long runs");
  await page.getByRole("button", { name: "More for the lab" }).click();
  await getTextbox(page, "Weight in kg").fill("72,5 kg");
  await getTextbox(page, "Needed by: Day").fill("1/3/2099");
  await getTextbox(page, "Your reference").fill("PO-0042");
  await getButton(page, "Done").click();

  expect(await submitOrder(page, clinician)).toMatchObject({
    shoeSizeSystem: "US",
    shoeSize: 8.5,
    shoeSizeScale: "women",
    concerns: ["heel_pain", "hard_skin"],
    concernNotes: "Worse after long runs",
    weightKg: 72.5,
    neededBy: "2099-03-01",
    reference: "PO-0042",
  });
});

test("a prescription of 4,001 characters is kept whole, with a red counter", async ({
  page,
}) => {
  const longText = "x".repeat(4001);
  await openStep(page, "Prescription");
  await getTextbox(page, "Prescription").fill(longText);
  await expect(getVisibleText(page, "4,001 / 4,000")).toHaveCSS(
    "color",
    "rgb(185, 28, 28)",
  );

  await advanceToStep(page, "Review");
  await getButton(page, "Submit order").click();
  await expect(
    getVisibleText(page, "Use at most 4,000 characters."),
  ).toBeVisible();
  await getButton(page, "Edit Prescription").click();
  await expect(getTextbox(page, "Prescription")).toHaveValue(longText);
});

test("a saved text is appended to what is already typed", async ({ page }) => {
  await openStep(page, "Prescription");
  await getTextbox(page, "Prescription").fill(PRESCRIPTION);
  await getButton(page, "Save this text").click();
  await getTextbox(page, "Prescription").fill("Left foot only.");
  await getButton(page, `Insert: ${PRESCRIPTION}`).click();

  await expect(getTextbox(page, "Prescription")).toHaveValue(
    `Left foot only.\n${PRESCRIPTION}`,
  );
  await advanceToStep(page, "Review");
  await expect(
    getVisibleText(page, `Left foot only. ${PRESCRIPTION}`),
  ).toBeVisible();
});

test("a saved text is removed for the clinic after a confirmation", async ({
  page,
  clinician,
}) => {
  await openStep(page, "Prescription");
  await getTextbox(page, "Prescription").fill(PRESCRIPTION);
  await getButton(page, "Save this text").click();
  await getButton(page, /^Remove saved text/).click();
  await getButton(page, "Remove").click();

  await expect(getButton(page, /^Insert/)).toHaveCount(0);
  await expect.poll(() => clinician.api.listPrescriptionTexts()).toEqual([]);
});

test("each product takes 1 to 10 pairs", async ({ page }) => {
  await openStep(page, "Products");
  await page.getByRole("checkbox", { name: "Sandals" }).click();
  await page.getByRole("checkbox", { name: "Insoles" }).click();
  await getButton(page, "Increase pairs of Insoles").click({ clickCount: 9 });

  await expect(getButton(page, "Increase pairs of Insoles")).toBeDisabled();
  await expect(getButton(page, "Decrease pairs of Sandals")).toBeDisabled();
  await advanceToStep(page, "Review");
  await expect(getVisibleText(page, "Insoles ×10, Sandals ×1")).toBeVisible();
});

for (const [title, label] of [
  ["Details", "Other concerns"],
  ["Prescription", "Prescription"],
]) {
  test(`a 300 px keyboard on ${title} leaves the field, progress bar and Next in view`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openStep(page, title);
    await getTextbox(page, label).click();
    await page.setViewportSize({ width: 360, height: 340 });

    for (const element of [
      getTextbox(page, label),
      page.getByRole("progressbar"),
      getButton(page, "Next"),
    ]) {
      await expect(element).toBeInViewport({ ratio: 0.99 });
    }
  });
}
