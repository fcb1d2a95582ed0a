import { GUIDED_SLOTS, OPTIONAL_SLOTS } from "@solewright/domain";
import sharp from "sharp";
import { auditScreen, expect } from "../support";
import {
  getPhotoTile,
  getShutter,
  setCameraFrame,
  takePhotos,
} from "../support/camera";
import {
  countTaps,
  expectStep,
  getButton,
  getDraftId,
  startOrder,
} from "../support/wizard";
import { countLiveTracks, openCamera, pickPhotos, test } from "./fixtures";
import {
  createQuadrantImage,
  readCornerColors,
  UPRIGHT_CORNERS,
} from "./test-images";

test("seven taps take and upload all six photos, and the run ends by itself", async ({
  page,
  clinician,
}) => {
  const tapCount = await countTaps(page, async () => {
    await getButton(page, "Take 6 photos").click();
    await takePhotos(page);
  });

  expect(tapCount).toBe(7);
  await expectStep(page, "Pressure scan");
  const listKinds = async () =>
    (await clinician.api.getOrder(getDraftId(page))).media
      .map(({ kind }) => kind)
      .sort();
  await expect.poll(listKinds).toEqual([...GUIDED_SLOTS].sort());
});

test("the strip shows the shots and jumps to any slot", async ({ page }) => {
  await openCamera(page);
  await takePhotos(page, 2);
  await expect(page.getByRole("radio", { name: ": saved" })).toHaveCount(2);

  await page.getByRole("radio", { name: "Right foot, top" }).click();

  await expectStep(page, "Right foot, top");
  await auditScreen(page, "camera");
});

test("the saved photo is the area that the viewfinder shows, the same way up", async ({
  page,
  downloadFile,
}) => {
  const wideFrame = await createQuadrantImage(540, 720)
    .extend({ left: 370, right: 370, background: "black" })
    .png()
    .toBuffer();
  await openCamera(page);
  await setCameraFrame(page, wideFrame);
  const { width, height } = await page.locator("video").boundingBox();

  await getShutter(page).click();

  const photo = await downloadFile();
  expect(width / height).toBeCloseTo(540 / 720);
  expect(await sharp(photo).metadata()).toMatchObject({
    width: 540,
    height: 720,
  });
  expect(await readCornerColors(photo)).toEqual(UPRIGHT_CORNERS);
});

test("each optional slot is taken alone", async ({ page }) => {
  for (const slot of OPTIONAL_SLOTS) {
    await openCamera(page, slot);
    await auditScreen(page, `camera-${slot}`);

    await takePhotos(page, 1);

    await expect(getPhotoTile(page, slot, "uploaded")).toBeVisible();
  }
});

test("a run skips a slot whose picked photo is still being prepared", async ({
  page,
}) => {
  await page.evaluate(() => {
    const { createImageBitmap } = window;
    window.createImageBitmap = (source) =>
      source instanceof File
        ? new Promise(() => {})
        : createImageBitmap(source);
  });
  await pickPhotos(page, await createQuadrantImage().jpeg().toBuffer());

  await getButton(page, "Take 5 more photos").click();

  await expectStep(page, "Right foot, top");
});

test("a shot that cannot be stored is reported and taken again", async ({
  page,
}) => {
  await openCamera(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Disk full", "QuotaExceededError");
    };
  });

  await getShutter(page).click();

  await expect(
    page.getByText("couldn't be saved on this device"),
  ).toBeVisible();
  await expect(
    page.getByRole("radio", { name: "Left foot, top: not taken" }),
  ).toBeChecked();
});

test("the shutter has the keyboard focus", async ({ page }) => {
  await openCamera(page);
  await expect(getShutter(page)).toBeFocused();

  await page.keyboard.press("Space");

  await expectStep(page, "Right foot, top");
});

test("closing the camera stops it and keeps the shots", async ({ page }) => {
  await openCamera(page);
  await takePhotos(page, 1);

  await getButton(page, "Close camera").click();

  await expect(getPhotoTile(page, "foot_top_l", "uploaded")).toBeVisible();
  expect(await countLiveTracks(page)).toBe(0);
});

test("the advice for a first run goes once a run is finished", async ({
  page,
}) => {
  await expect(page.getByText("Bare feet, trousers rolled up")).toBeVisible();
  await auditScreen(page, "photos-first-run");
  await openCamera(page, "shoe");
  await takePhotos(page, 1);

  await getButton(page, "Close").click();
  await startOrder(page);

  await expect(page.getByText("Bare feet, trousers rolled up")).toBeHidden();
});

test("the help names the slot's foot for a helper and for a person alone", async ({
  page,
}) => {
  await openCamera(page, "foot_medial_r");

  await getButton(page, "How to take this photo").click();

  const help = page.getByRole("dialog");
  await expect(help).toContainText("facing the arch of their right foot");
  await auditScreen(page, "camera-help");
  await help.getByRole("radio", { name: "My own feet" }).click();
  await expect(help).toContainText(
    "your right arch facing the phone and your left foot a step back",
  );
});

test("the shutter clears the bottom inset of a small phone", async ({
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  const getShutterBottom = () =>
    getShutter(page).evaluate(
      (shutter) => shutter.getBoundingClientRect().bottom,
    );
  await page.setViewportSize({ width: 360, height: 640 });
  await openCamera(page);

  for (const bottom of [24, 48]) {
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: { bottom },
    });

    await expect.poll(getShutterBottom).toBeLessThan(640 - bottom);
  }
});

test("the shutter stays in view with 200% text on a small phone", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCamera(page, "foot_medial_l");

  await page.addStyleTag({ content: "html { font-size: 200% }" });

  await expect(getShutter(page)).toBeInViewport({ ratio: 1 });
});
