import fc from "fast-check";
import sharp from "sharp";
import { decodePickedPhoto, inspectFile } from "../domain/file-import";

const DECODED_IMAGE = { dispose() {} };

/** Its decoder accepts a truncated file, as a phone's does. */
function createFile(...parts) {
  const bytes = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return {
    name: "photo.jpg",
    byteCount: bytes.length,
    readBytes: async (offset, length) =>
      new Uint8Array(bytes.subarray(offset, offset + length)),
    decodeImage: async () => DECODED_IMAGE,
    release: async () => {},
  };
}

const inspectBytes = (...parts) => inspectFile(createFile(...parts));

/** Detailed enough for its encodings to span several read chunks. */
function createImage() {
  const raw = { width: 300, height: 300, channels: 3 };
  const pixels = Buffer.alloc(300 * 300 * 3).map(
    (_, index) => (index * index) % 251,
  );
  return sharp(pixels, { raw });
}

describe("inspectFile", () => {
  it.each(["jpeg", "png", "webp", "gif", "tiff"])(
    "identifies %s by its bytes",
    async (format) => {
      expect(
        await inspectBytes(await createImage().toFormat(format).toBuffer()),
      ).toEqual({ format });
    },
  );

  it.each(["heic", "heix", "mif1"])(
    "identifies the %s brand as HEIC",
    async (brand) => {
      expect(await inspectBytes(`\0\0\0\x10ftyp${brand}\0\0\0\0`)).toEqual({
        format: "heic",
      });
    },
  );

  it("refuses an image of 900 megapixels from its header", async () => {
    const png = await createImage().png().toBuffer();
    png.writeUInt32BE(30_000, 16);
    png.writeUInt32BE(30_000, 20);
    await expect(inspectBytes(png)).rejects.toMatchObject({
      code: "image_too_large",
    });
  });

  it("refuses a file that cannot be read", async () => {
    const directory = {
      byteCount: 4096,
      readBytes: () => Promise.reject(new Error("EISDIR")),
    };
    await expect(inspectFile(directory)).rejects.toMatchObject({
      code: "unreadable",
    });
  });

  it.each([
    ["trailer << /Root 1 0 R >>\n%%EOF", null],
    ["trailer << /Encrypt 9 0 R >>\n%%EOF", "encrypted"],
    ["stream", "incomplete"],
  ])("gives a PDF that ends in %j the warning %s", async (ending, warning) => {
    expect(
      await inspectBytes("%PDF-1.7\n", Buffer.alloc(40_000), ending),
    ).toEqual({ format: "pdf", warning });
  });
});

describe("decodePickedPhoto", () => {
  it.each([
    ["jpeg", {}],
    ["jpeg", { progressive: true }],
    ["png", {}],
  ])(
    "refuses a %s %j that is cut off in its pixel data",
    async (format, options) => {
      const bytes = await createImage().toFormat(format, options).toBuffer();
      await fc.assert(
        fc.asyncProperty(
          fc.integer({ min: 1000, max: bytes.length - 9 }),
          async (byteCount) => {
            await expect(
              decodePickedPhoto(createFile(bytes.subarray(0, byteCount))),
            ).rejects.toMatchObject({ code: "truncated" });
          },
        ),
        { seed: 5, numRuns: 20 },
      );
    },
  );

  it("accepts a JPEG with any bytes after its end", async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    await fc.assert(
      fc.asyncProperty(
        fc.uint8Array({ maxLength: 2000, size: "max" }),
        async (trailer) => {
          expect(await decodePickedPhoto(createFile(jpeg, trailer))).toBe(
            DECODED_IMAGE,
          );
        },
      ),
      { seed: 6 },
    );
  });
});
