import { hash } from "node:crypto";
import { crc32 } from "node:zlib";
import { LIMITS } from "@solewright/domain";
import sharp from "sharp";
import {
  createClinician,
  type Account,
} from "../../__tests__/support/accounts";
import { expectRefusal } from "../../__tests__/support/assertions";
import { createImage, createPdf, PHOTO } from "../../__tests__/support/files";
import { createDraft, uploadFile } from "../../__tests__/support/orders";
import { setUpTestServer } from "../../__tests__/support/test-server";

const NO_IPTC_ENTRIES = Buffer.alloc(0);
const IPTC_CITY_ENTRY = Buffer.from("\x1c\x02\x5a\0\x07Dresden");

const server = setUpTestServer();
let clinician: Account;
let orderId: string;

beforeAll(async () => {
  clinician = await createClinician(server);
  orderId = (await createDraft(clinician)).id;
});

/** Every upload is named .jpg and typed image/jpg, whatever it holds. */
function uploadScan(content: Buffer) {
  return uploadFile(clinician, orderId, { kind: "pressure_scan" }, content);
}

async function uploadAndDownload(content: Buffer) {
  const { body: media } = await uploadScan(content).expect(201);
  const { body, headers } = await clinician.api
    .get(`/media/${media.id}`)
    .responseType("blob")
    .expect(200);
  expect(body).toHaveLength(media.bytes);
  return { media, headers, stored: body as Buffer };
}

async function getBrightness(image: Buffer, left: number, top: number) {
  const [brightness] = await sharp(image)
    .extract({ left, top, width: 1, height: 1 })
    .greyscale()
    .raw()
    .toBuffer();
  return brightness;
}

function createBlackSquare(gravity: string) {
  return [
    {
      input: {
        create: { width: 20, height: 20, channels: 3, background: "black" },
      },
      gravity,
    },
  ];
}

function insertBytes(content: Buffer, index: number, bytes: number[]) {
  return Buffer.concat([
    content.subarray(0, index),
    Buffer.from(bytes),
    content.subarray(index),
  ]);
}

/** Adds an APP13 segment with `iptcEntries` and their digest, as Apple's encoder writes it. */
function insertIptcSegment(photo: Buffer, iptcEntries: Buffer) {
  const payload = [
    ...Buffer.from("Photoshop 3.0\x008BIM\x04\x04\0\0\0\0\0"),
    iptcEntries.length,
    ...iptcEntries,
    ...Buffer.from("8BIM\x04\x25\0\0\0\0\0\x10"),
    ...hash("md5", iptcEntries, "buffer"),
  ];
  return insertBytes(photo, 2, [0xff, 0xed, 0, payload.length + 2, ...payload]);
}

test("a JPEG with an iPhone's empty IPTC block is stored byte for byte", async () => {
  const photo = insertIptcSegment(
    await createImage(1536, 2048).jpeg().toBuffer(),
    NO_IPTC_ENTRIES,
  );

  const { stored } = await uploadAndDownload(photo);

  expect(stored.equals(photo)).toBe(true);
});

test("a JPEG as the app makes it is stored byte for byte", async () => {
  const photo = await createImage(1536, 2048)
    .withExif({ IFD0: { Software: "phone" } })
    .jpeg()
    .toBuffer();

  const { media, stored } = await uploadAndDownload(photo);

  expect(stored.equals(photo)).toBe(true);
  expect(media).toMatchObject({
    mime: "image/jpeg",
    width: 1536,
    height: 2048,
  });
});

// The corner of the stored pixels that a viewer shows at the top left.
test.each([
  [1, "northwest"],
  [2, "northeast"],
  [3, "southeast"],
  [4, "southwest"],
  [5, "northwest"],
  [6, "southwest"],
  [7, "southeast"],
  [8, "northeast"],
])(
  "EXIF orientation %i is stored upright and unmirrored",
  async (orientation, corner) => {
    const image = orientation < 5 ? createImage(60, 80) : createImage(80, 60);
    const photo = await image
      .composite(createBlackSquare(corner))
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const { media, stored } = await uploadAndDownload(photo);

    expect(media).toMatchObject({ width: 60, height: 80 });
    expect((await sharp(stored).metadata()).orientation ?? 1).toBe(1);
    expect(await getBrightness(stored, 5, 5)).toBeLessThan(20);
  },
);

test.each([
  ["PNG", createImage().png()],
  ["16-bit PNG", createImage().toColourspace("rgb16").png()],
  ["WebP", createImage().webp()],
  ["AVIF", createImage().avif()],
  ["GIF", createImage().gif()],
  ["TIFF", createImage().tiff()],
  ["CMYK JPEG", createImage().toColourspace("cmyk").jpeg()],
])(
  "%s becomes an sRGB JPEG of the same size and brightness",
  async (_format, image) => {
    const { stored } = await uploadAndDownload(await image.toBuffer());

    expect(await sharp(stored).metadata()).toMatchObject({
      format: "jpeg",
      space: "srgb",
      width: 60,
      height: 80,
    });
    const difference =
      (await getBrightness(stored, 5, 5)) - (await getBrightness(PHOTO, 5, 5));
    expect(Math.abs(difference)).toBeLessThan(15);
  },
);

test("black ink on transparency is flattened on white", async () => {
  const canvas = sharp({
    create: { width: 60, height: 80, channels: 4, background: "#00000000" },
  });

  const { stored } = await uploadAndDownload(
    await canvas.composite(createBlackSquare("northwest")).png().toBuffer(),
  );

  expect(await getBrightness(stored, 5, 5)).toBeLessThan(20);
  expect(await getBrightness(stored, 50, 70)).toBeGreaterThan(240);
});

test("a large photo is reduced to 2,048 px", async () => {
  const { media } = await uploadAndDownload(
    await createImage(3000, 1500).jpeg().toBuffer(),
  );

  expect(media).toMatchObject({ width: 2048, height: 1024 });
});

test.each([
  [
    "exif",
    createImage().withExif({
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "51/1 3/1 0/1",
        GPSLongitudeRef: "E",
        GPSLongitude: "13/1 44/1 0/1",
      },
    }),
  ],
  [
    "xmp",
    createImage().withXmp(
      '<x:xmpmeta xmlns:x="adobe:ns:meta/">51.05N 13.73E</x:xmpmeta>',
    ),
  ],
])("a location in %s is not stored", async (block, image) => {
  const { stored } = await uploadAndDownload(await image.jpeg().toBuffer());

  expect(await sharp(stored).metadata()).not.toHaveProperty(block);
});

test.each([
  ["the only", [IPTC_CITY_ENTRY]],
  ["a second", [NO_IPTC_ENTRIES, IPTC_CITY_ENTRY]],
])("a location in %s IPTC block is not stored", async (_name, blocks) => {
  const photo = await createImage(1536, 2048).jpeg().toBuffer();

  const { stored } = await uploadAndDownload(
    blocks.reduceRight(insertIptcSegment, photo),
  );

  expect(stored.includes("Dresden")).toBe(false);
});

test("a location at the end of a long header is not stored", async () => {
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${" ".repeat(30_000)}51.05N</x:xmpmeta>`;

  const { stored } = await uploadAndDownload(
    await createImage().withXmp(xmp).jpeg().toBuffer(),
  );

  expect(stored.includes("51.05N")).toBe(false);
});

test("the video of a motion photo is not stored", async () => {
  const { stored } = await uploadAndDownload(
    Buffer.concat([PHOTO, Buffer.from("\0\0\0\x18ftypmp42")]),
  );

  expect(stored.includes("ftypmp42")).toBe(false);
});

test("a JPEG that only raises a decoder warning is accepted", async () => {
  const photo = await createImage(3000, 1500).jpeg().toBuffer();
  const scanIndex = photo.indexOf(Buffer.from([0xff, 0xda]));
  const withExtraneousBytes = insertBytes(photo, scanIndex, [1, 2, 3]);
  await expect(
    sharp(withExtraneousBytes, { failOn: "warning" }).toBuffer(),
  ).rejects.toBeDefined();

  await uploadScan(withExtraneousBytes).expect(201);
});

test("a PDF with bytes before its header is downloaded unchanged, as an attachment", async () => {
  const pdf = Buffer.concat([
    Buffer.from("\ufeffprinter preamble\n"),
    createPdf(),
  ]);

  const { stored, headers } = await uploadAndDownload(pdf);

  expect(stored.equals(pdf)).toBe(true);
  expect(headers).toMatchObject({
    "content-type": "application/pdf",
    "content-disposition": 'attachment; filename="draft-pressure-scan.pdf"',
  });
});

test("a PDF cannot be a photo", async () => {
  await expectRefusal(
    uploadFile(clinician, orderId, { kind: "shoe" }, createPdf()),
    "pdf_not_allowed",
  );
});

test.each([false, true])(
  "half a JPEG is refused (progressive: %s)",
  async (progressive) => {
    const photo = await createImage(900, 1200).jpeg({ progressive }).toBuffer();

    await expectRefusal(
      uploadScan(photo.subarray(0, photo.length / 2)),
      "file_damaged",
    );
  },
);

test("a JPEG with a damaged quantization table is refused", async () => {
  const photo = await createImage(1536, 2048).jpeg().toBuffer();
  const tableIdIndex = photo.indexOf(Buffer.from([0xff, 0xdb])) + 4;
  photo[tableIdIndex] = 0x0f;

  await expectRefusal(uploadScan(photo), "file_damaged");
});

test.each([
  ["an empty file", "", "file_empty"],
  ["text", "Left foot, from above", "file_unsupported"],
  [
    "SVG",
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    "file_unsupported",
  ],
  ["HEIC", "\0\0\0\x18ftypheic\0\0\0\0mif1heic", "file_unsupported"],
] as const)(
  "%s is refused and leaves no file",
  async (_name, content, code) => {
    const filesBefore = await server.listFiles();

    await expectRefusal(uploadScan(Buffer.from(content)), code);

    expect(await server.listFiles()).toEqual(filesBefore);
  },
);

test("an image that declares too many pixels is refused from its header", async () => {
  const png = await createImage().png().toBuffer();
  // The IHDR chunk's width, height and checksum.
  png.writeUInt32BE(20_000, 16);
  png.writeUInt32BE(20_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

  await expectRefusal(uploadScan(png), "image_too_large");
});

test("exactly 15 MB is accepted", async () => {
  await uploadScan(createPdf(LIMITS.fileBytes)).expect(201);
});

test.each([1, 1_000_000])(
  "%i bytes over 15 MB are refused",
  async (excessBytes) => {
    await expectRefusal(
      uploadScan(createPdf(LIMITS.fileBytes + excessBytes)),
      "file_too_large",
    );
  },
);
