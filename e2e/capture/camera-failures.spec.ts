import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { auditScreen, expect } from "../support";
import { getPhotoTile, getShutter, pickFiles } from "../support/camera";
import { expectStep, getButton } from "../support/wizard";
import { openCamera, test } from "./fixtures";

test.describe("with no camera", () => {
  test.use({ cameraOptions: { errorName: "NotFoundError" } });

  test("the camera screen explains and leads back", async ({ page }) => {
    await getPhotoTile(page, "foot_top_l").click();
    await expect(page.getByRole("alert")).toContainText("No camera found");

    await getButton(page, "Close camera").click();

    await expectStep(page, "Photos");
  });
});

test.describe("with a busy camera", () => {
  test.use({ cameraOptions: { errorName: "NotReadableError" } });

  test.beforeEach(async ({ page }) => {
    await getPhotoTile(page, "foot_top_l").click();
    await expect(page.getByRole("alert")).toContainText(
      "Another app may be using it",
    );
  });

  test("Try again starts it once it is free", async ({ page }) => {
    await auditScreen(page, "camera-busy");
    await page.evaluate(() => (window.fakeCamera.errorName = null));

    await getButton(page, "Try again").click();

    await expect(getShutter(page)).toBeEnabled();
  });

  test("the system camera takes the photo instead", async ({ page }) => {
    const photo = {
      name: "image.jpg",
      buffer: await renderSamplePhoto("foot_top_l"),
    };

    await pickFiles(page, getButton(page, "Use the device's camera app"), [
      photo,
    ]);

    await expect(
      page.getByRole("radio", { name: "Left foot, top: saved" }),
    ).toBeVisible();
  });
});

test("a camera that is lost during a run can be restarted", async ({
  page,
}) => {
  await openCamera(page);
  await page.evaluate(() =>
    window.fakeCamera.tracks[0].dispatchEvent(new Event("ended")),
  );

  await getButton(page, "Try again").click();

  await expect(getShutter(page)).toBeEnabled();
});
