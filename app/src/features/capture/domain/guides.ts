import type { PhotoSlot } from "@solewright/domain";

export const PHOTOGRAPHERS = ["helper", "self"] as const;
export type Photographer = (typeof PHOTOGRAPHERS)[number];

export type GuideView = "top" | "medial" | "posterior" | "scale" | "shoe";

export const SLOT_GUIDES = {
  foot_top_l: { view: "top", side: "left" },
  foot_top_r: { view: "top", side: "right" },
  foot_medial_l: { view: "medial", side: "left" },
  foot_medial_r: { view: "medial", side: "right" },
  foot_posterior_l: { view: "posterior", side: "left" },
  foot_posterior_r: { view: "posterior", side: "right" },
  foot_scale: { view: "scale", side: "left" },
  shoe: { view: "shoe", side: "left" },
} as const satisfies Record<
  PhotoSlot,
  { view: GuideView; side: "left" | "right" }
>;

/** Relative to the drawings, which show a left foot with its toes up or to the right. */
export interface GuideOrientation {
  readonly isMirrored: boolean;
  /** By 180 degrees. */
  readonly isRotated: boolean;
}

export function isTakenFromAbove(slot: PhotoSlot): boolean {
  const { view } = SLOT_GUIDES[slot];
  return view === "top" || view === "scale";
}

export function getGuideOrientation(
  slot: PhotoSlot,
  photographer: Photographer,
  isPreviewMirrored: boolean,
): GuideOrientation {
  const isRightFoot = SLOT_GUIDES[slot].side === "right";
  return {
    isMirrored: isRightFoot !== isPreviewMirrored,
    // A helper faces the patient, and so sees the toes pointing down.
    isRotated: photographer === "helper" && isTakenFromAbove(slot),
  };
}

/** Nobody can hold a phone at floor level while standing, so it stands by itself on a timer. */
export function isHandsFree(
  slot: PhotoSlot,
  photographer: Photographer,
): boolean {
  const { view } = SLOT_GUIDES[slot];
  return photographer === "self" && (view === "medial" || view === "posterior");
}
