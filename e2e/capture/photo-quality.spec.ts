import sharp from "sharp";
import { renderSamplePhoto } from "../../dev/sample-feet/render-sample-photo";
import { auditScreen, expect } from "../support";
import { getPhotoTile, getShutter, setCameraFrame } from "../support/camera";
import { expectStep, getButton } from "../support/wizard";
import { openCamera, pickPhotos, test } from "./fixtures";

test("a blurred shot stops the run, and Use anyway keeps it", async ({
  page,
}) => {
  await openCamera(page);
  await setCameraFrame(
    page,
    await renderSamplePhoto("foot_top_l", { isBlurred: true }),
  );
  await getShutter(page).click();
  await expect(page.getByRole("alert")).toContainText("blurred");
  await auditScreen(page, "camera-blurred");

  await getButton(page, "Use anyway").click();

  await expectStep(page, "Right foot, top");
  await expect(
    page.getByRole("radio", { name: "Left foot, top: saved" }),
  ).toBeVisible();
});

test("a dark picked photo is uploaded with a hint that can be dismissed", async ({
  page,
}) => {
  const photo = sharp(await renderSamplePhoto("foot_top_l"));

  await pickPhotos(page, await photo.linear(0.2).toBuffer());

  await expect(getPhotoTile(page, "foot_top_l", "uploaded")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText(
    "Left, top: This looks too dark",
  );
  await auditScreen(page, "photos-hint");
  await getButton(page, "Use anyway").click();
  await expect(page.getByRole("alert")).toBeHidden();
});
