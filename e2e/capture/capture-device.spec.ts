import sharp from "sharp";
import { findChromium } from "../../dev/chromium";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { auditScreen, expect } from "../support";
import { getPhotoTile, getShutter } from "../support/camera";
import { getButton } from "../support/wizard";
import { openCamera, pickPhotos, test } from "./fixtures";

// Chromium's own capture device exercises the real getUserMedia, constraints and permissions.
test.use({
  cameraOptions: null,
  launchOptions: {
    executablePath: findChromium(),
    args: ["--use-fake-device-for-media-stream"],
  },
});

test("a landscape camera gives a portrait JPEG at its full height", async ({
  page,
  downloadFile,
}) => {
  await page.context().grantPermissions(["camera"]);
  await openCamera(page);
  const height = await page
    .locator("video")
    .evaluate((video) => video.videoHeight);

  await getShutter(page).click();

  expect(height).toBeGreaterThanOrEqual(1080);
  expect(await sharp(await downloadFile()).metadata()).toMatchObject({
    format: "jpeg",
    width: height * 0.75,
    height,
  });
});

test.describe("with the permission denied", () => {
  test.beforeEach(async ({ page }) => {
    await page.context().grantPermissions([]);
    await getPhotoTile(page, "foot_medial_r").click();
    await expect(page.getByRole("alert")).toContainText("Camera access is off");
  });

  test("check 11: a photo slot shows an explanation, Open settings and a working gallery", async ({
    page,
  }) => {
    await expect(getButton(page, "Open settings")).toBeVisible();
    await auditScreen(page, "camera-denied");

    await pickPhotos(page, await renderSamplePhoto("foot_medial_r"));
    await getButton(page, "Close camera").click();

    await expect(getPhotoTile(page, "foot_medial_r", "uploaded")).toBeVisible();
  });

  test("Open settings says how to allow the camera in a browser", async ({
    page,
  }) => {
    await getButton(page, "Open settings").click();

    await expect(page.getByRole("dialog")).toContainText("set Camera to Allow");
    await auditScreen(page, "camera-settings");
  });

  test("granting it starts the camera without a tap", async ({ page }) => {
    await page.context().grantPermissions(["camera"]);

    await expect(getShutter(page)).toBeEnabled();
  });
});
