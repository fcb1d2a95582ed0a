import {
  getSlotHistory,
  PHOTO_SLOTS,
  type Media,
  type OrderDetail,
  type PhotoSlot,
} from "@solewright/domain";

export function isImage({ mime }: Media): boolean {
  return mime.startsWith("image/");
}

/** Each slot's original followed by its retakes, then photos of kinds that this app does not know. */
export function listSlotPhotos(order: OrderDetail): Media[] {
  const knownPhotos = PHOTO_SLOTS.flatMap((slot) =>
    getSlotHistory(order, slot),
  );
  const unknownPhotos = order.media.filter(
    (media) =>
      isImage(media) &&
      media.kind !== "pressure_scan" &&
      media.kind !== "followup" &&
      !knownPhotos.includes(media),
  );
  return [...knownPhotos, ...unknownPhotos];
}

/** Every image of the order, in the sequence that the screen shows them. */
export function listImages(order: OrderDetail): Media[] {
  return [
    ...new Set([...listSlotPhotos(order), ...order.media.filter(isImage)]),
  ];
}

export type PhotoState = "current" | "replaced" | "retake_asked";

export function getPhotoState(order: OrderDetail, media: Media): PhotoState {
  const slot = PHOTO_SLOTS.find(
    (candidate) => candidate === (media.replacesSlot ?? media.kind),
  );
  if (!slot) return "current";
  if (getSlotHistory(order, slot).at(-1)?.id !== media.id) return "replaced";
  return order.retakeSlots.includes(slot) ? "retake_asked" : "current";
}

/** The distinct reasons that the lab last gave for each of `slots`. */
export function listRetakeReasons(
  { followUps }: OrderDetail,
  slots: readonly PhotoSlot[],
): string[] {
  const latestRequests = slots.flatMap((slot) =>
    followUps.filter(({ retakeSlots }) => retakeSlots.includes(slot)).slice(-1),
  );
  return [...new Set(latestRequests.map(({ note }) => note))];
}
