import { GUIDED_SLOTS, PHOTO_SLOTS } from "@solewright/domain";
import sharp from "sharp";
import { createLabMember, expect } from "../support";
import { pickSamplePhotos } from "../support/camera";
import { fillRequiredFields, submitOrder } from "../support/wizard";
import { pickPhotos, test } from "./fixtures";
import {
  createOrientedJpeg,
  readCornerColors,
  UPRIGHT_CORNERS,
} from "./test-images";

test("check 3: a portrait gallery photo with a rotation flag is upright on the lab view", async ({
  page,
  clinician,
  backend,
  openApp,
}) => {
  await pickPhotos(page, await createOrientedJpeg(6));
  await pickSamplePhotos(page, GUIDED_SLOTS.slice(1));
  await fillRequiredFields(page);
  const order = await submitOrder(page, clinician);

  const labPage = await openApp(await createLabMember(backend), {
    path: `orders/${order.id}`,
  });
  await labPage.getByRole("button", { name: /^(View )?Left, top/ }).click();

  const shownPhoto = labPage.getByTestId("zoomed-photo");
  const readShownCorners = async () =>
    readCornerColors(
      await sharp(await shownPhoto.screenshot())
        .trim()
        .toBuffer(),
    );
  await expect.poll(readShownCorners).toEqual(UPRIGHT_CORNERS);
});

test("EXIF orientations 1 to 8 are stored upright, unmirrored, at their own size and without a flag", async ({
  page,
  downloadFile,
}) => {
  const jpegs = await Promise.all(
    PHOTO_SLOTS.map((_, index) => createOrientedJpeg(index + 1)),
  );

  await pickPhotos(page, ...jpegs);

  for (const [index, slot] of PHOTO_SLOTS.entries()) {
    const photo = await downloadFile(slot);
    const { width, height, orientation } = await sharp(photo).metadata();
    expect({ width, height, orientation }).toEqual({
      width: 300,
      height: 400,
      orientation: undefined,
    });
    expect(await readCornerColors(photo), `orientation ${index + 1}`).toEqual(
      UPRIGHT_CORNERS,
    );
  }
});
