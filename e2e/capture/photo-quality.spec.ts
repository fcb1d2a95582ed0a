import sharp from "sharp";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { auditScreen, expect } from "../support";
import {
  getPhotoTile,
  getShutter,
  setCameraFrame,
  takePhotos,
} from "../support/camera";
import { expectStep, getButton } from "../support/wizard";
import { openCamera, pickPhoto, test } from "./fixtures";

async function renderDarkPhoto() {
  return sharp(await renderSamplePhoto("foot_top_l"))
    .linear(0.2)
    .toBuffer();
}

async function photograph(page, frame) {
  await openCamera(page);
  await setCameraFrame(page, frame);
  await getShutter(page).click();
}

test("a dark shot stops the run, and Retake discards it", async ({ page }) => {
  await photograph(page, await renderDarkPhoto());
  await expect(page.getByRole("alert")).toContainText("too dark");

  await getButton(page, "Retake").click();

  await expect(
    page.getByRole("radio", { name: "Left foot, top: not taken" }),
  ).toBeChecked();
});

test("a blurred shot stops the run, and Use anyway keeps it", async ({
  page,
}) => {
  await photograph(
    page,
    await renderSamplePhoto("foot_top_l", { isBlurred: true }),
  );
  await expect(page.getByRole("alert")).toContainText("blurred");
  await auditScreen(page, "camera-blurred");

  await getButton(page, "Use anyway").click();

  await expectStep(page, "Right foot, top");
  await expect(
    page.getByRole("radio", { name: "Left foot, top: saved" }),
  ).toBeVisible();
});

test("a repeated shot stops the run and names the slot that has it", async ({
  page,
}) => {
  await openCamera(page);
  await takePhotos(page, 1);

  await getShutter(page).click();

  await expect(page.getByRole("alert")).toContainText(
    "the same as “Left, top”",
  );
});

test("a dark picked photo is uploaded with a hint that can be dismissed", async ({
  page,
}) => {
  await pickPhoto(page, await renderDarkPhoto());

  await expect(getPhotoTile(page, "foot_top_l", "uploaded")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText(
    "Left, top: This photo looks too dark",
  );
  await auditScreen(page, "photos-hint");
  await getButton(page, "Use anyway").click();
  await expect(page.getByRole("alert")).toBeHidden();
});
