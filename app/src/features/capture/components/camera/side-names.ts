import type { PhotoSlot } from "@solewright/domain";
import { i18n } from "../../../../core/i18n/i18n";
import { SLOT_GUIDES } from "../../domain/guides";

/** The interpolation values of a slot's guide strings. */
export function getSideNames(slot: PhotoSlot): {
  side: string;
  otherSide: string;
} {
  const { side } = SLOT_GUIDES[slot];
  return {
    side: i18n.t(`capture:side.${side}`),
    otherSide: i18n.t(`capture:side.${side === "left" ? "right" : "left"}`),
  };
}
