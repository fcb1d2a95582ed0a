import type { ShoeSizeSystem } from "./enums";

export const SHOE_SIZE_STEP = 0.5;

export const SHOE_SIZE_RANGES: Readonly<
  Record<ShoeSizeSystem, { readonly min: number; readonly max: number }>
> = {
  EU: { min: 16, max: 52 },
  UK: { min: 0, max: 16 },
  US: { min: 1, max: 17 },
};

export function isValidShoeSize(system: ShoeSizeSystem, size: number): boolean {
  const { min, max } = SHOE_SIZE_RANGES[system];
  return size >= min && size <= max && size % SHOE_SIZE_STEP === 0;
}
