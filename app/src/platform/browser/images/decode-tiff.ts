import { LIMITS } from "@solewright/domain";
import type { IFD } from "utif2";
import type { ImageTransform } from "../../exif-orientation";
import { createWhiteCanvas } from "./canvas-image";

const TAGS = {
  width: "t256",
  height: "t257",
  stripOffsets: "t273",
  stripByteCounts: "t279",
  planarConfiguration: "t284",
  tileOffsets: "t324",
  tileByteCounts: "t325",
};
const SEPARATE_PLANES = 2;

/** utif2 returns wrong pixels instead of an error for each of these pages. */
function assertDecodable(page: IFD, fileByteCount: number): void {
  const readTag = (name: keyof typeof TAGS): number[] =>
    (page[TAGS[name]] ?? []) as number[];
  const offsets = [...readTag("stripOffsets"), ...readTag("tileOffsets")];
  const byteCounts = [
    ...readTag("stripByteCounts"),
    ...readTag("tileByteCounts"),
  ];

  if (
    offsets.some((offset, index) => offset + byteCounts[index] > fileByteCount)
  )
    throw new Error("TIFF pixel data is truncated");
  if (readTag("planarConfiguration")[0] === SEPARATE_PLANES)
    throw new Error("TIFF color planes are not supported");
  if (readTag("width")[0] * readTag("height")[0] > LIMITS.imagePixels)
    throw new Error(`TIFF has more than ${LIMITS.imagePixels} pixels`);
}

async function readFirstPage(buffer: ArrayBuffer): Promise<ImageData> {
  const { decode, decodeImage, toRGBA8 } = await import(
    /* webpackChunkName: "tiff" */ "utif2"
  );
  const [page] = decode(buffer);
  assertDecodable(page, buffer.byteLength);
  decodeImage(buffer, page);
  const rgba = new Uint8ClampedArray(toRGBA8(page));

  // utif2 leaves the page blank when it does not know the compression or color model.
  const pixels = new Uint32Array(rgba.buffer);
  if (pixels.every((pixel) => pixel === pixels[0]))
    throw new Error("TIFF decoded to a blank page");
  return new ImageData(rgba, page.width, page.height);
}

function applyTransform(
  bitmap: ImageBitmap,
  { isMirrored, degrees }: ImageTransform,
): ImageBitmap {
  const { width, height } = bitmap;
  const size =
    degrees % 180 === 0 ? { width, height } : { width: height, height: width };
  const context = createWhiteCanvas(size);
  context.translate(size.width / 2, size.height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.scale(isMirrored ? -1 : 1, 1);
  context.drawImage(bitmap, -width / 2, -height / 2);
  bitmap.close();
  return context.canvas.transferToImageBitmap();
}

export async function decodeTiff(buffer: ArrayBuffer): Promise<ImageBitmap> {
  const { readUprightTransform } = await import(
    /* webpackChunkName: "exif" */ "../../exif-orientation"
  );
  const transform = await readUprightTransform(new Uint8Array(buffer));
  return applyTransform(
    await createImageBitmap(await readFirstPage(buffer)),
    transform,
  );
}
