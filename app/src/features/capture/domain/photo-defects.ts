import { PHOTO_SLOTS, type PhotoSlot } from "@solewright/domain";
import type { GrayscaleImage } from "../../../core/device";
import { isUnderexposed } from "./exposure";
import { isSamePicture } from "./fingerprint";
import { isBlurred } from "./sharpness";

export type PhotoDefect =
  | { readonly type: "dark" | "blurred" }
  | { readonly type: "duplicate"; readonly otherSlot: PhotoSlot };

export type BySlot<Value> = Readonly<Partial<Record<PhotoSlot, Value>>>;

export interface PhotoSample {
  readonly sample: GrayscaleImage;
  readonly fingerprint: string;
}

/** Judges the picture for `slot`, never the foot in it. A retake may match the photo that it replaces. */
export function findDefect(
  { sample, fingerprint }: PhotoSample,
  slot: PhotoSlot,
  photos: BySlot<{ readonly fingerprint?: string }>,
): PhotoDefect | null {
  if (isUnderexposed(sample)) return { type: "dark" };
  if (isBlurred(sample)) return { type: "blurred" };

  const otherSlot = PHOTO_SLOTS.find((candidate) => {
    const otherFingerprint = photos[candidate]?.fingerprint;
    return (
      candidate !== slot &&
      otherFingerprint &&
      isSamePicture(fingerprint, otherFingerprint)
    );
  });
  return otherSlot ? { type: "duplicate", otherSlot } : null;
}
