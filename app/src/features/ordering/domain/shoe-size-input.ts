import {
  parseDecimal,
  SHOE_SIZE_RANGES,
  SHOE_SIZE_STEP,
  type ShoeSizeSystem,
} from "@solewright/domain";

export const DEFAULT_SIZE_SYSTEM: ShoeSizeSystem = "EU";

/** The first step from an empty field, chosen so that most adult sizes are a few taps away. */
const STARTING_SIZES: Readonly<Record<ShoeSizeSystem, number>> = {
  EU: 40,
  UK: 7,
  US: 8,
};

/** The next valid size from the typed `text` in `direction`. */
export function stepShoeSize(
  system: ShoeSizeSystem,
  text: string,
  direction: 1 | -1,
): number {
  const { min, max } = SHOE_SIZE_RANGES[system];
  const size = parseDecimal(text);
  if (size === null || size < min || size > max) return STARTING_SIZES[system];

  const round = direction === 1 ? Math.floor : Math.ceil;
  const nextSize = (round(size / SHOE_SIZE_STEP) + direction) * SHOE_SIZE_STEP;
  return Math.min(max, Math.max(min, nextSize));
}
