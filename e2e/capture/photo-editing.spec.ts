import sharp from "sharp";
import { auditScreen, expect } from "../support";
import { getPhotoTile, pickFiles, takePhotos } from "../support/camera";
import { expectStep, getButton } from "../support/wizard";
import { pickPhotos, test } from "./fixtures";
import {
  createQuadrantImage,
  readCornerColors,
  UPRIGHT_CORNERS,
} from "./test-images";

function pollCorners(downloadFile) {
  return expect.poll(async () => readCornerColors(await downloadFile()));
}

function pollWidth(downloadFile) {
  return expect.poll(
    async () => (await sharp(await downloadFile()).metadata()).width,
  );
}

test.beforeEach(async ({ page }) => {
  await pickPhotos(page, await createQuadrantImage().jpeg().toBuffer());
  await getPhotoTile(page, "foot_top_l", "uploaded").click();
});

test("each of three quick taps on Rotate turns the photo clockwise", async ({
  page,
  downloadFile,
}) => {
  await getButton(page, "Rotate").click({ clickCount: 3 });

  await pollCorners(downloadFile).toEqual(["green", "yellow", "red", "blue"]);
});

test("Flip mirrors the photo", async ({ page, downloadFile }) => {
  await getButton(page, "Flip").click();

  await pollCorners(downloadFile).toEqual(["green", "red", "yellow", "blue"]);
});

test("Swap moves the photo to another slot", async ({ page, downloadFile }) => {
  await getButton(page, "Swap").click();
  await auditScreen(page, "viewer-swap");

  await getButton(page, "Right, top").click();

  await expect(getPhotoTile(page, "foot_top_l", "add photo")).toBeVisible();
  expect(await readCornerColors(await downloadFile("foot_top_r"))).toEqual(
    UPRIGHT_CORNERS,
  );
});

test("Remove empties the slot after a confirmation", async ({ page }) => {
  await getButton(page, "Remove").click();
  await getButton(page, "Remove photo").click();

  await expect(getPhotoTile(page, "foot_top_l", "add photo")).toBeVisible();
});

test("Retake replaces the photo and returns to the grid", async ({
  page,
  downloadFile,
}) => {
  await getButton(page, "Retake").click();
  await takePhotos(page, 1);

  await expectStep(page, "Photos");
  await pollWidth(downloadFile).toBe(900);
});

test("Gallery replaces the photo", async ({ page, downloadFile }) => {
  const buffer = await createQuadrantImage(600, 800).jpeg().toBuffer();

  await pickFiles(page, getButton(page, "Gallery"), [
    { name: "other.jpg", buffer },
  ]);

  await pollWidth(downloadFile).toBe(600);
});
