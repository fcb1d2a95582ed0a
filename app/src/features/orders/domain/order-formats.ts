import type {
  Concern,
  Media,
  MediaKind,
  OrderFields,
  OrderLine,
  OrderStatus,
  Timestamp,
} from "@solewright/domain";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { i18n } from "../../../core/i18n/i18n";
import { joinParts } from "../../../core/i18n/text-formats";

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

// Each label falls back to the raw value, which a newer server may have added.
const getLabel = i18n.getFixedT(null, "labels");
const t = i18n.getFixedT(null, "orders");

export function formatStatus(status: OrderStatus): string {
  return getLabel(`status.${status}`, status);
}

/** `Insoles ×2, Sandals ×1`. */
export function formatProducts(
  lines: readonly OrderLine[],
  { omitsSinglePairCount = false } = {},
): string {
  return lines
    .map(({ product: value, quantity }) => {
      const product = getLabel(`product.${value}`, value);
      return omitsSinglePairCount && quantity === 1
        ? product
        : t("format.productLine", { product, quantity });
    })
    .join(", ");
}

type ShoeSizeFields = Pick<
  OrderFields,
  "shoeSizeSystem" | "shoeSize" | "shoeSizeScale"
>;

/** `EU 39.5` or `US 8 Women's`; empty without a size. */
export function formatShoeSize({
  shoeSizeSystem: system,
  shoeSize,
  shoeSizeScale: scale,
}: ShoeSizeFields): string {
  if (system === null || shoeSize === null) return "";
  const size = `${system} ${shoeSize}`;
  return scale && system !== "EU"
    ? `${size} ${getLabel(`shoeSizeScale.${scale}`, scale)}`
    : size;
}

/** `EU 39.5 · Athletic`. */
export function formatShoe(
  fields: ShoeSizeFields & Pick<OrderFields, "shoeType">,
): string {
  const { shoeType } = fields;
  return joinParts([
    formatShoeSize(fields),
    shoeType && getLabel(`shoeType.${shoeType}`, shoeType),
  ]);
}

export function formatConcerns(concerns: readonly Concern[]): string {
  return concerns
    .map((concern) => getLabel(`concern.${concern}`, concern))
    .join(", ");
}

export function formatMediaKind(kind: MediaKind): string {
  return getLabel(`mediaKind.${kind}`, kind);
}

export function formatMediaLabel({ kind, replacesSlot }: Media): string {
  return replacesSlot
    ? t("format.retake", { slot: formatMediaKind(replacesSlot) })
    : formatMediaKind(kind);
}

/** `4 min`, `2 h` or `3 days`. */
export function formatElapsedTime(since: Timestamp, now: Date): string {
  const minutes = differenceInMinutes(now, since);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const days = Math.floor(hours / HOURS_PER_DAY);
  if (days > 0) return t("format.days", { count: days });
  if (hours > 0) return t("format.hours", { count: hours });
  return minutes > 0
    ? t("format.minutes", { count: minutes })
    : t("format.justNow");
}
