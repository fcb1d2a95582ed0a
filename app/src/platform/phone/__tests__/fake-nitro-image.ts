/** react-native-nitro-image on real pixels, with the behavior of its Swift and Kotlin source. */
import { Platform } from "react-native";
import sharp from "sharp";
import { fakeDisk } from "../../../../../dev/phone/fake-native-fs";

export const liveBitmaps = new Set();

const isIos = () => Platform.OS === "ios";

function readPixels(pipeline) {
  return pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
}

async function renderBitmap(pipeline) {
  return new FakeBitmap(await readPixels(pipeline));
}

class FakeBitmap {
  /** `flagged` holds the pixels as iOS draws them, where an orientation flag makes them differ. */
  constructor(stored, flagged = stored) {
    Object.assign(this, { stored, flagged });
    this.width = flagged.info.width;
    this.height = flagged.info.height;
    liveBitmaps.add(this);
  }

  openPixels({ data, info, isRecycled }) {
    if (isRecycled || !liveBitmaps.has(this)) {
      throw new Error("The bitmap is disposed");
    }
    const { width, height } = info;
    return sharp(data, { raw: { width, height, channels: 4 } });
  }

  /** Android's Bitmap.createBitmap returns its source when nothing would change. */
  findAlias(width, height) {
    const isAliased =
      !isIos() && width === this.width && height === this.height;
    return isAliased ? new FakeBitmap(this.stored) : null;
  }

  async resizeAsync(width, height) {
    const skipsPixels = !isIos() && this.width > 2 * width + 1;
    const resized = this.openPixels(this.flagged).resize(width, height, {
      fit: "fill",
      kernel: skipsPixels ? "nearest" : "linear",
    });
    return this.findAlias(width, height) ?? renderBitmap(resized);
  }

  async cropAsync(left, top, right, bottom) {
    const region = { left, top, width: right - left, height: bottom - top };
    const cropped = this.openPixels(this.stored).extract(region);
    return this.findAlias(region.width, region.height) ?? renderBitmap(cropped);
  }

  rotateAsync(degrees) {
    return renderBitmap(this.openPixels(this.flagged).rotate(degrees));
  }

  async mirrorHorizontallyAsync() {
    const mirrored = await readPixels(this.openPixels(this.flagged).flop());
    return new FakeBitmap(isIos() ? this.stored : mirrored, mirrored);
  }

  async renderIntoAsync(overlay) {
    const input = await overlay.openPixels(overlay.flagged).png().toBuffer();
    return renderBitmap(this.openPixels(this.flagged).composite([{ input }]));
  }

  async toRawPixelDataAsync() {
    const bytes = await this.openPixels(this.stored).raw().toBuffer();
    return isIos()
      ? { buffer: Uint8Array.from(bytes.swap32()).buffer, pixelFormat: "ABGR" }
      : { buffer: Uint8Array.from(bytes).buffer, pixelFormat: "RGBA" };
  }

  async saveToFileAsync(path, _format, quality) {
    const jpeg = this.openPixels(this.stored).jpeg({ quality });
    fakeDisk.putFile(path, await jpeg.toBuffer());
  }

  dispose() {
    liveBitmaps.delete(this);
    if (!isIos()) this.stored.isRecycled = true;
  }
}

/** iOS keeps the EXIF orientation as a flag; Android ignores it. */
export async function decodeBitmap(bytes) {
  const stored = await readPixels(sharp(bytes));
  const flagged = isIos()
    ? await readPixels(sharp(bytes).autoOrient())
    : stored;
  return new FakeBitmap(stored, flagged);
}

export const Images = {
  loadFromFileAsync: async (path) => decodeBitmap(fakeDisk.getFile(path)),

  createBlankImageAsync(width, height, _enableAlpha, { r, g, b, a }) {
    const background = { r: r * 255, g: g * 255, b: b * 255, alpha: a };
    const create = { width, height, channels: 4, background };
    return renderBitmap(sharp({ create }));
  },
};
