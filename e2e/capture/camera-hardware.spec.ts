import { auditScreen, expect } from "../support";
import { setCameraFrame } from "../support/camera";
import { countLiveTracks, openCamera, test } from "./fixtures";
import { createQuadrantImage } from "./test-images";

function setVisibility(page, value) {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, "visibilityState", {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, value);
}

function tiltDevice(page, beta) {
  return page.evaluate(
    (angles) =>
      window.dispatchEvent(
        new DeviceOrientationEvent("deviceorientation", angles),
      ),
    { beta, gamma: 0 },
  );
}

test("the camera stops while the page is hidden", async ({ page }) => {
  await openCamera(page);

  await setVisibility(page, "hidden");
  await expect.poll(() => countLiveTracks(page)).toBe(0);

  await setVisibility(page, "visible");
  await expect.poll(() => countLiveTracks(page)).toBe(1);
});

test("the light hint follows the preview", async ({ page }) => {
  await openCamera(page);
  await expect(page.getByText("Good light", { exact: true })).toBeVisible();

  await setCameraFrame(
    page,
    await createQuadrantImage().linear(0.1).png().toBuffer(),
  );

  await expect(page.getByText("Needs more light")).toBeVisible();
});

test("a device without a torch or a tilt sensor shows neither", async ({
  page,
}) => {
  await openCamera(page);

  await expect(page.getByRole("switch", { name: "Torch" })).toBeHidden();
  await expect(page.getByText(/^(Level|Hold flat)$/)).toBeHidden();
});

test.describe("with a torch and a tilt sensor", () => {
  test.use({ cameraOptions: { hasTorch: true } });

  test("the torch can be switched on", async ({ page }) => {
    await openCamera(page);

    await page.getByRole("switch", { name: "Torch" }).click();

    await expect
      .poll(() => page.evaluate(() => window.fakeCamera.isTorchOn))
      .toBe(true);
  });

  test("the level follows the tilt", async ({ page }) => {
    await openCamera(page);

    await tiltDevice(page, 40);
    await expect(page.getByText("Hold flat")).toBeVisible();
    await auditScreen(page, "camera-level");

    await tiltDevice(page, 3);
    await expect(page.getByText("Level", { exact: true })).toBeVisible();
  });
});
