import { LIMITS } from "@solewright/domain";
import sharp from "sharp";
import { expect } from "../support";
import { getPhotoTile } from "../support/camera";
import { pickPhoto, test } from "./fixtures";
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

for (const [description, createFile] of Object.entries(CONVERTED_FILES)) {
  test(`${description} named .jpg and typed image/jpg is uploaded as a good JPEG`, async ({
    page,
    downloadFile,
  }) => {
    await pickPhoto(page, await createFile(), { mimeType: "image/jpg" });

    const photo = await downloadFile();
    expect(await sharp(photo).metadata()).toMatchObject({
      format: "jpeg",
      space: "srgb",
    });
    expect(await readCornerColors(photo)).toEqual(UPRIGHT_CORNERS);
  });
}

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
    await pickPhoto(page, buffer);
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
  await pickPhoto(page, await createTransparentPng());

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

  await pickPhoto(
    page,
    Buffer.concat([jpeg, Buffer.alloc(50_000, "ftypmp42")]),
  );

  const photo = await downloadFile();
  expect((await sharp(photo).metadata()).exif).toBeUndefined();
  expect(photo.includes("ftypmp42")).toBe(false);
});

test("a small image is not enlarged", async ({ page, downloadFile }) => {
  await pickPhoto(page, await createQuadrantImage(96, 72).png().toBuffer());

  expect(await sharp(await downloadFile()).metadata()).toMatchObject({
    width: 96,
    height: 72,
  });
});

test("a 12 MP original over 15 MB is stored at 2,048 px", async ({
  page,
  downloadFile,
}) => {
  const jpeg = await createQuadrantImage(3024, 4032).jpeg().toBuffer();

  await pickPhoto(
    page,
    Buffer.concat([jpeg, Buffer.alloc(LIMITS.fileBytes), jpeg]),
  );

  expect(await sharp(await downloadFile()).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
});
