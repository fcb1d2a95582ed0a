import { LIMITS, PHOTO_SLOTS } from "@solewright/domain";
import sharp from "sharp";
import { expect } from "../support";
import { getPhotoTile } from "../support/camera";
import { pickPhotos, test } from "./fixtures";
import {
  createPdf,
  createQuadrantBmp,
  createQuadrantImage,
  createTransparentPng,
  QUADRANT_HEIC,
  readCornerColors,
  UPRIGHT_CORNERS,
} from "./test-images";

const encodeAs = (format, options = {}) =>
  createQuadrantImage().toFormat(format, options).toBuffer();
const takeFirstHalf = (buffer) => buffer.subarray(0, buffer.length / 2);

async function createJpegWithDecoderWarning() {
  const jpeg = await encodeAs("jpeg");
  const extraneousBytes = Buffer.alloc(64, 1);
  return Buffer.concat([
    jpeg.subarray(0, -2),
    extraneousBytes,
    jpeg.subarray(-2),
  ]);
}

const CONVERTED_FILES = {
  HEIC: () => QUADRANT_HEIC,
  PNG: () => encodeAs("png"),
  WebP: () => encodeAs("webp"),
  AVIF: () => encodeAs("avif", { effort: 0 }),
  BMP: createQuadrantBmp,
  "CMYK JPEG": () =>
    createQuadrantImage().toColorspace("cmyk").jpeg().toBuffer(),
  "16-bit PNG": () =>
    createQuadrantImage().toColorspace("rgb16").png().toBuffer(),
  "JPEG that raises a decoder warning": createJpegWithDecoderWarning,
};

test("every supported format is uploaded as a good JPEG, whatever its name and type", async ({
  page,
  downloadFile,
}) => {
  const buffers = await Promise.all(
    Object.values(CONVERTED_FILES).map((createFile) => createFile()),
  );

  await pickPhotos(page, ...buffers);

  for (const [index, description] of Object.keys(CONVERTED_FILES).entries()) {
    const photo = await downloadFile(PHOTO_SLOTS[index]);
    expect(await sharp(photo).metadata(), description).toMatchObject({
      format: "jpeg",
      space: "srgb",
    });
    expect(await readCornerColors(photo), description).toEqual(UPRIGHT_CORNERS);
  }
});

test("an unusable file is refused with the reason", async ({ page }) => {
  const reasonsByFile = [
    [Buffer.alloc(0), "That file is empty"],
    [Buffer.from("Dear lab, please see the photos."), "It isn't a picture"],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      "SVG files can't be used",
    ],
    [createPdf(), "A PDF can only be added as the pressure scan"],
    [takeFirstHalf(await encodeAs("jpeg")), "Part of this JPEG is missing"],
    [takeFirstHalf(await encodeAs("png")), "Part of this PNG is missing"],
    [takeFirstHalf(await encodeAs("webp")), "This WEBP is damaged"],
    [takeFirstHalf(await encodeAs("tiff")), "This TIFF is damaged"],
    [takeFirstHalf(await createQuadrantBmp()), "This BMP is damaged"],
    [takeFirstHalf(QUADRANT_HEIC), "This HEIC is damaged"],
  ];

  for (const [buffer, reason] of reasonsByFile) {
    await pickPhotos(page, buffer);
    await expect(page.getByRole("alert")).toContainText(
      `“photo.jpg” wasn't added. ${reason}`,
    );
    await expect(getPhotoTile(page, "foot_top_l", "add photo")).toBeVisible();
  }
});

test("black ink on a transparent PNG is flattened on white", async ({
  page,
  downloadFile,
}) => {
  await pickPhotos(page, await createTransparentPng());

  expect(await readCornerColors(await downloadFile())).toEqual([
    "black",
    "white",
    "white",
    "white",
  ]);
});

test("a motion photo's location and video are not stored", async ({
  page,
  downloadFile,
}) => {
  const gps = { GPSLatitudeRef: "N", GPSLatitude: "53/1 16/1 0/1" };
  const jpeg = await createQuadrantImage()
    .withExif({ IFD3: gps })
    .jpeg()
    .toBuffer();

  await pickPhotos(
    page,
    Buffer.concat([jpeg, Buffer.alloc(50_000, "ftypmp42")]),
  );

  const photo = await downloadFile();
  expect((await sharp(photo).metadata()).exif).toBeUndefined();
  expect(photo.includes("ftypmp42")).toBe(false);
});

test("a 12 MP original over 15 MB is stored at 2,048 px", async ({
  page,
  downloadFile,
}) => {
  const jpeg = await createQuadrantImage(3024, 4032).jpeg().toBuffer();

  await pickPhotos(
    page,
    Buffer.concat([jpeg, Buffer.alloc(LIMITS.fileBytes), jpeg]),
  );

  expect(await sharp(await downloadFile()).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
});
