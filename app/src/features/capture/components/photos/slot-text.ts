import type { PhotoSlot } from "@solewright/domain";
import { isToday } from "date-fns/isToday";
import type { DraftMedia, SlotStatus } from "../../../../core/drafts";
import { formatDayAndMonth } from "../../../../core/i18n/date-formats";
import { i18n } from "../../../../core/i18n/i18n";

/** The accessible name of a slot's tile. */
export function describeSlot(
  slot: PhotoSlot,
  state: SlotStatus["state"] | "missing",
): string {
  return i18n.t(`capture:tile.${state}`, {
    label: i18n.t(`labels:mediaKind.${slot}`),
  });
}

/** Undefined for a photo of today, whose date is not worth showing. */
export function formatEarlierDate(
  media: DraftMedia | undefined,
): string | undefined {
  return media && !isToday(media.takenAt)
    ? formatDayAndMonth(media.takenAt)
    : undefined;
}
