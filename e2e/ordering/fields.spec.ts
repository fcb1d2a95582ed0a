import { addPatient, expect } from "../support";
import { pickSamplePhotos } from "../support/camera";
import {
  advanceToStep,
  getButton,
  getTextbox,
  getVisibleText,
  prepareOrder,
  startOrder,
  submitOrder,
} from "../support/wizard";
import { test } from "./fixtures";

async function openStep(page, title) {
  await startOrder(page);
  await advanceToStep(page, title);
}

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

test("the size scale, rarer concerns and More for the lab reach Review and the order", async ({
  page,
  clinician,
}) => {
  await prepareOrder(page);
  await getButton(page, "Edit Details").click();
  await page.getByRole("radio", { name: "US", exact: true }).click();
  await getTextbox(page, "Shoe size").fill("8 1/2");
  await page.getByRole("radio", { name: "Women's" }).click();
  await getButton(page, "More…").click();
  await page.getByRole("checkbox", { name: "Hard skin" }).click();
  await getTextbox(page, "Other concerns").fill("Worse after long runs");
  await page.getByRole("button", { name: "More for the lab" }).click();
  await getTextbox(page, "Weight in kg").fill("140 lb");
  await getTextbox(page, "Needed by: Day").fill("1/3/2099");
  await expect(getVisibleText(page, /day first or month first/)).toBeVisible();
  await getTextbox(page, "Needed by: Day").fill("1 Mar 2099");
  await getTextbox(page, "Your reference").fill("PO-0042");
  await getButton(page, "Done").click();

  await expect(
    getVisibleText(page, "US 8.5 Women's · Athletic · Heel pain, Hard skin"),
  ).toBeVisible();
  await expect(
    getVisibleText(
      page,
      "63.5 kg · Needed by 1 Mar 2099 · Ref. PO-0042 · Worse after long runs",
    ),
  ).toBeVisible();
  expect(await submitOrder(page, clinician)).toMatchObject({
    shoeSizeSystem: "US",
    shoeSize: 8.5,
    shoeSizeScale: "women",
    concerns: ["heel_pain", "hard_skin"],
    concernNotes: "Worse after long runs",
    weightKg: 63.5,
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
