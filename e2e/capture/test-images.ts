import sharp from "sharp";

const COLORS = {
  red: [255, 0, 0],
  green: [0, 160, 60],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  black: [0, 0, 0],
  white: [255, 255, 255],
};

/** Top left, top right, bottom left, bottom right. */
export const UPRIGHT_CORNERS = ["red", "green", "blue", "yellow"];

function enlargeQuadrants(pixels, width, height) {
  const raw = { width: 2, height: 2, channels: pixels[0].length };
  return sharp(Buffer.from(pixels.flat()), { raw }).resize(width, height, {
    fit: "fill",
    kernel: "nearest",
  });
}

/** Four colored quadrants, which reveal any rotation or mirroring. */
export function createQuadrantImage(width = 300, height = 400) {
  return enlargeQuadrants(
    UPRIGHT_CORNERS.map((name) => COLORS[name]),
    width,
    height,
  );
}

/** Black in the top left quadrant and transparent black elsewhere. */
export function createTransparentPng() {
  const pixels = [255, 0, 0, 0].map((alpha) => [...COLORS.black, alpha]);
  return enlargeQuadrants(pixels, 300, 400).png().toBuffer();
}

/** A JPEG that shows the upright quadrants only when its EXIF `orientation` is applied. */
export async function createOrientedJpeg(orientation) {
  const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const flagged = await createQuadrantImage()
    .withMetadata({ orientation: inverseOrientation })
    .jpeg()
    .toBuffer();
  const turned = await sharp(flagged).autoOrient().toBuffer();
  return sharp(turned).withMetadata({ orientation }).toBuffer();
}

/** sharp has no BMP encoder. */
export async function createQuadrantBmp() {
  const [width, height] = [300, 400];
  // Reversing mirrored RGB rows gives BMP's bottom-up BGR rows.
  const pixels = (
    await createQuadrantImage(width, height).flop().raw().toBuffer()
  ).reverse();
  const header = Buffer.alloc(54);
  header.write("BM");
  header.writeUInt32LE(header.length + pixels.length, 2);
  header.writeUInt32LE(header.length, 10);
  header.writeUInt32LE(40, 14); // Info header size
  header.writeUInt32LE(width, 18);
  header.writeUInt32LE(height, 22);
  header.writeUInt16LE(1, 26); // Plane count
  header.writeUInt16LE(24, 28); // Bits per pixel
  return Buffer.concat([header, pixels]);
}

export function createPdf({
  prefix = "",
  trailer = "",
  byteCount = 2000,
} = {}) {
  const ending = `\ntrailer << ${trailer} >>\n%%EOF\n`;
  const pdf = Buffer.alloc(byteCount, " ");
  pdf.write(`${prefix}%PDF-1.7\n`);
  pdf.write(ending, byteCount - ending.length);
  return pdf;
}

/** Names the color near each corner of the stored pixels, ignoring any orientation flag. */
export async function readCornerColors(imageBuffer) {
  const gridSize = 20;
  const pixels = await sharp(imageBuffer)
    .resize(gridSize, gridSize, { fit: "fill" })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [0, gridSize - 1, gridSize * (gridSize - 1), gridSize ** 2 - 1].map(
    (pixelIndex) => {
      const getDistance = (name) =>
        Math.hypot(
          ...COLORS[name].map(
            (value, channel) => value - pixels[pixelIndex * 3 + channel],
          ),
        );
      return Object.keys(COLORS).sort(
        (left, right) => getDistance(left) - getDistance(right),
      )[0];
    },
  );
}

/** The quadrants at 64 by 96 px, encoded once with libheif: sharp has no HEVC encoder. */
export const QUADRANT_HEIC = Buffer.from(
  "AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAT9tZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFjAAEAAAAAAAAA0gAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAv2lwcnAAAAChaXBjbwAAAHVodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoCCBhZbqSSmubAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAEAAAABgAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAADabWRhdAAAAM4oAa8TgOaocNP//iaUf/1Y54fp5b0St+NFT/74jf/zBUV6/l/+kLmj7Utn/YaOHI6AIUQKuxGf6s26KumJBPqz3XlszNjxGfOqVysRHCkFEwFRJTt6/itB8LniubUBIAOVW3fwKH9kVY+R1N/TtlPSnSsJ/sNDkDcALGgbDv0nmsqVfYWM15pjaamO+apBjeigBk5ahTfJoA3XVd2Qgb0uvlvDwjvBHY9glZhB3ZE5M0ZI+sbVAjyb/f01FrmXJAh1cjx3NOWvuZ6P48616A==",
  "base64",
);
