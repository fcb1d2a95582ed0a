import sharp from "sharp";
import { fakeDisk } from "../../../../../dev/phone/fake-native-fs";
import { resolveStorePath } from "../file-paths";
import { phoneImageLoader } from "../phone-images";
import { openPickedFile } from "../picked-file";
import { liveBitmaps } from "./fake-nitro-image";
import {
  createQuadrantJpeg,
  PLATFORMS,
  readQuadrants,
  selectPlatform,
  UPRIGHT_QUADRANTS,
  writeCacheFile,
} from "./phone-fixtures";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/phone/fake-native-fs"),
);
jest.mock("react-native-nitro-image", () =>
  jest.requireActual("./fake-nitro-image"),
);

async function decodePickedBytes(bytes, format = "jpeg") {
  const file = await openPickedFile(writeCacheFile("picked", bytes), "picked");
  return file.decodeImage(format);
}

function createSolidPng(background) {
  const create = { width: 8, height: 8, channels: 4, background };
  return sharp({ create }).png().toBuffer();
}

describe.each(PLATFORMS)("images on %s", (platform) => {
  beforeEach(() => {
    selectPlatform(platform);
    liveBitmaps.clear();
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    "stores EXIF orientation %i as upright pixels",
    async (orientation) => {
      const picked = await decodePickedBytes(
        await createQuadrantJpeg({ orientation }),
      );
      await picked.saveJpeg("user/1.jpg", 0.8);

      const stored = await phoneImageLoader.loadImage("user/1.jpg");
      expect(stored).toMatchObject({ width: 48, height: 64 });
      expect(await readQuadrants(stored)).toEqual(UPRIGHT_QUADRANTS);
    },
  );

  it("shrinks a large photo to the stored size", async () => {
    const jpeg = await createQuadrantJpeg({
      width: 300,
      height: 4096,
      orientation: 6,
    });

    expect(await decodePickedBytes(jpeg)).toMatchObject({
      width: 150,
      height: 2048,
    });
  });

  it.each([
    ["flattens transparency on white", "transparent", 255],
    ["reads color channels in the platform's byte order", "red", 76],
  ])("%s", async (_title, color, expectedLuma) => {
    const image = await decodePickedBytes(await createSolidPng(color), "png");

    const { pixels } = await image.readGrayscale({ width: 1, height: 1 });
    expect(pixels[0]).toBe(expectedLuma);
  });

  it.each([
    ["rotateClockwise", [160, 0, 240, 80]],
    ["flipHorizontally", [80, 0, 240, 160]],
  ])("%s changes the saved pixels", async (operation, expectedQuadrants) => {
    const image = await decodePickedBytes(await createQuadrantJpeg());
    const edited = await image[operation]();
    await edited.saveJpeg("1.jpg", 0.8);

    const stored = await phoneImageLoader.loadImage("1.jpg");
    expect(await readQuadrants(stored)).toEqual(expectedQuadrants);
  });

  it("averages fine detail in a small sample", async () => {
    const stripes = Uint8Array.from(
      { length: 64 * 64 },
      (_, index) => (index % 2) * 200,
    );
    const raw = { width: 64, height: 64, channels: 1 };
    const image = await decodePickedBytes(
      await sharp(stripes, { raw }).png().toBuffer(),
      "png",
    );

    const { pixels } = await image.readGrayscale({ width: 8, height: 8 });

    expect(pixels[4]).toBe(100);
  });

  it("keeps a same-size resize usable after its source is disposed", async () => {
    const source = await decodePickedBytes(await createQuadrantJpeg());
    const resized = await source.resize({ width: 48, height: 64 });

    source.dispose();

    expect(await readQuadrants(resized)).toEqual(UPRIGHT_QUADRANTS);
  });

  it("resolves a save to the file's byte count", async () => {
    const image = await decodePickedBytes(await createQuadrantJpeg());

    const byteCount = await image.saveJpeg("1.jpg", 0.8);

    expect(fakeDisk.getFile(resolveStorePath("1.jpg"))).toHaveLength(byteCount);
  });

  it("disposes every intermediate bitmap", async () => {
    const png = await sharp(await createSolidPng("red"))
      .withMetadata({ orientation: 5 })
      .toBuffer();
    const image = await decodePickedBytes(png, "png");
    await readQuadrants(image);

    image.dispose();

    expect(liveBitmaps.size).toBe(0);
  });

  it("rejects bytes that are not an image", async () => {
    await expect(decodePickedBytes("text")).rejects.toThrow(
      "unsupported image format",
    );
  });
});
