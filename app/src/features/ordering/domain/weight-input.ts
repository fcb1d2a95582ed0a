import { parseDecimal } from "@solewright/domain";

const KG_PER_POUND = 0.45359237;
const POUNDS_PER_STONE = 14;

const KILOGRAM_SUFFIX = /(kg|kilo|kilogram)s?\.?$/i;
const POUND_SUFFIX = /(lb|pound)s?\.?$/i;
const STONE_PREFIX = /^(\d+)\s*st(?:ones?)?/i;

/** Reads `140 lb`, `10 st` or `10 st 4`. A number without such a unit gives null. */
function parsePounds(text: string): number | null {
  const stoneCount = STONE_PREFIX.exec(text)?.[1];
  if (!stoneCount && !POUND_SUFFIX.test(text)) return null;

  const poundText = text.replace(STONE_PREFIX, "") || "0";
  const pounds = parseDecimal(poundText.replace(POUND_SUFFIX, ""));
  if (pounds === null) return null;
  return pounds + POUNDS_PER_STONE * Number(stoneCount ?? 0);
}

/** Reads kilograms, and converts pounds and stones to the nearest 0.1 kg. */
export function parseWeightKg(text: string): number | null {
  const trimmedText = text.trim();
  const pounds = parsePounds(trimmedText);
  return pounds === null
    ? parseDecimal(trimmedText.replace(KILOGRAM_SUFFIX, ""))
    : Number((pounds * KG_PER_POUND).toFixed(1));
}

export function toWholePounds(weightKg: number): number {
  return Math.round(weightKg / KG_PER_POUND);
}
