import {
  parseDecimal,
  SHOE_SIZE_RANGES,
  SHOE_SIZE_STEP,
  SHOE_SIZE_SYSTEMS,
  type OrderFields,
  type ShoeSizeSystem,
} from "@solewright/domain";

export const DEFAULT_SIZE_SYSTEM: ShoeSizeSystem = "EU";

/** The first step from an empty field, chosen so that most adult sizes are a few taps away. */
const STARTING_SIZES: Readonly<Record<ShoeSizeSystem, number>> = {
  EU: 40,
  UK: 7,
  US: 8,
};

const SIZE_LABEL_PATTERN = /size|EUR?|UK|USA?/gi;

/** Reads a size such as `42,5`, or `UK 8`, which also selects its system. */
export function parseShoeSize(
  text: string,
): Pick<OrderFields, "shoeSize"> & Partial<OrderFields> {
  const system = SHOE_SIZE_SYSTEMS.find((name) =>
    text.toUpperCase().includes(name),
  );
  return {
    shoeSize: parseDecimal(text.replace(SIZE_LABEL_PATTERN, "")),
    ...(system && getSizeSystemFields(system)),
  };
}

/** EU sizes have no men's, women's or child's scale. */
export function getSizeSystemFields(
  shoeSizeSystem: ShoeSizeSystem,
): Partial<OrderFields> {
  return shoeSizeSystem === "EU"
    ? { shoeSizeSystem, shoeSizeScale: null }
    : { shoeSizeSystem };
}

/** The next valid size from the typed `text` in `direction`. */
export function stepShoeSize(
  system: ShoeSizeSystem,
  text: string,
  direction: 1 | -1,
): number {
  const { min, max } = SHOE_SIZE_RANGES[system];
  const size = parseShoeSize(text).shoeSize;
  if (size === null || size < min || size > max) return STARTING_SIZES[system];

  const round = direction === 1 ? Math.floor : Math.ceil;
  const nextSize = (round(size / SHOE_SIZE_STEP) + direction) * SHOE_SIZE_STEP;
  return Math.min(max, Math.max(min, nextSize));
}
