import fc from "fast-check";
import sharp from "sharp";
import { IDENTITY_TRANSFORM, readUprightTransform } from "../exif-orientation";
import { createQuadrantJpeg } from "../phone/__tests__/phone-fixtures";

describe("readUprightTransform", () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    "matches libvips for orientation %i",
    async (orientation) => {
      const jpeg = await createQuadrantJpeg({ orientation });

      const { isMirrored, degrees } = await readUprightTransform(
        Uint8Array.from(jpeg),
      );

      const mirrored = await sharp(jpeg).flop(isMirrored).png().toBuffer();
      const actual = await sharp(mirrored).rotate(degrees).raw().toBuffer();
      const expected = await sharp(jpeg).autoOrient().raw().toBuffer();
      expect(actual.equals(expected)).toBe(true);
    },
  );

  it.each(["png", "webp", "tiff"])("reads the flag of a %s", async (format) => {
    const bytes = await sharp(await createQuadrantJpeg())
      .withMetadata({ orientation: 6 })
      .toFormat(format)
      .toBuffer();

    expect(await readUprightTransform(Uint8Array.from(bytes))).toEqual({
      isMirrored: false,
      degrees: 90,
    });
  });

  it("yields the identity for a damaged EXIF segment", async () => {
    const exifSegmentStart = [0xff, 0xd8, 0xff, 0xe1];
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
        const header = Uint8Array.from([...exifSegmentStart, ...bytes]);
        expect(await readUprightTransform(header)).toBe(IDENTITY_TRANSFORM);
      }),
      { seed: 1 },
    );
  });
});
