import type { MediaKind } from "./enums";
import type { Media, OrderDetail } from "./order-records";

const NAMES_BY_KIND: Readonly<Record<MediaKind, string>> = {
  foot_top_l: "left-top",
  foot_top_r: "right-top",
  foot_medial_l: "left-inner-side",
  foot_medial_r: "right-inner-side",
  foot_posterior_l: "left-heel",
  foot_posterior_r: "right-heel",
  foot_scale: "foot-scale",
  shoe: "shoe",
  pressure_scan: "pressure-scan",
  followup: "follow-up",
};

function getBaseName({ kind, replacesSlot }: Media): string {
  return replacesSlot
    ? `${NAMES_BY_KIND[replacesSlot]}-retake`
    : NAMES_BY_KIND[kind];
}

/** A name such as `ORD-000123-left-top.jpg`, unique within the order and free of user text. */
export function getMediaFileName(
  order: Pick<OrderDetail, "number" | "media">,
  media: Media,
): string {
  const baseName = getBaseName(media);
  const index = order.media
    .filter((other) => getBaseName(other) === baseName)
    .findIndex(({ id }) => id === media.id);
  const suffix = index > 0 ? `-${index + 1}` : "";
  const extension = media.mime === "application/pdf" ? "pdf" : "jpg";
  return `${order.number ?? "draft"}-${baseName}${suffix}.${extension}`;
}
