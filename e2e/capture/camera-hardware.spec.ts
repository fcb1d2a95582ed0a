import { auditScreen, expect } from "../support";
import { setCameraFrame } from "../support/camera";
import { getButton } from "../support/wizard";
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

test("the screen stays awake only while the camera is open", async ({
  page,
}) => {
  const wakeLock = await page.evaluateHandle(() => {
    const lock = { isHeld: false, release: () => (lock.isHeld = false) };
    navigator.wakeLock.request = async () =>
      Object.assign(lock, { isHeld: true });
    return lock;
  });
  const isLockHeld = () => wakeLock.evaluate(({ isHeld }) => isHeld);

  await openCamera(page);
  await expect.poll(isLockHeld).toBe(true);

  await getButton(page, "Close camera").click();
  await expect.poll(isLockHeld).toBe(false);
});

test("the light hint follows the preview", async ({ page }) => {
  await openCamera(page);

  await setCameraFrame(
    page,
    await createQuadrantImage().linear(0.1).png().toBuffer(),
  );
  await expect(page.getByText("Needs more light")).toBeVisible();

  await setCameraFrame(page, await createQuadrantImage().png().toBuffer());
  await expect(page.getByText("Good light", { exact: true })).toBeVisible();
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

    // A real sensor repeats its reading, so the app may subscribe after the first.
    await expect(async () => {
      await tiltDevice(page, 40);
      await expect(page.getByText("Hold flat")).toBeVisible({ timeout: 1000 });
    }).toPass();
    await auditScreen(page, "camera-level");

    await tiltDevice(page, 3);
    await expect(page.getByText("Level", { exact: true })).toBeVisible();
  });
});
