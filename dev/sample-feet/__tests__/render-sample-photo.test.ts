import { PHOTO_SLOTS } from "@solewright/domain";
import sharp from "sharp";
import { computeFingerprint } from "../../../app/src/features/capture/domain/fingerprint";
import { findDefect } from "../../../app/src/features/capture/domain/photo-defects";
import { SAMPLE_LONG_EDGE_PX } from "../../../app/src/features/capture/domain/sharpness";
import { VARIANT_COUNT } from "../palettes";
import { renderSamplePhoto } from "../render-sample-photo";

const VARIANTS = Array.from({ length: VARIANT_COUNT }, (_, index) => index);

async function samplePhoto(slot, options) {
  const { data, info } = await sharp(await renderSamplePhoto(slot, options))
    .resize({ height: SAMPLE_LONG_EDGE_PX })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sample = { width: info.width, height: info.height, pixels: data };
  return { sample, fingerprint: computeFingerprint(sample) };
}

test.each(VARIANTS)(
  "no photo of variant %i is dark, blurred or a duplicate",
  async (variant) => {
    const entries = await Promise.all(
      PHOTO_SLOTS.map(async (slot) => [
        slot,
        await samplePhoto(slot, { variant }),
      ]),
    );
    const photos = Object.fromEntries(entries);
    expect(
      PHOTO_SLOTS.filter((slot) => findDefect(photos[slot], slot, photos)),
    ).toEqual([]);
  },
);

test("isBlurred gives a photo that the app calls blurred", async () => {
  const photo = await samplePhoto("foot_top_l", { isBlurred: true });
  expect(findDefect(photo, "foot_top_l", {})).toEqual({ type: "blurred" });
});
