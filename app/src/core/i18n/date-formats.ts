import type { Timestamp } from "@solewright/domain";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { parseISO } from "date-fns/parseISO";
import { i18n } from "./i18n";

const TIME_PATTERN = "HH:mm";

/** `12 Mar 1984`. `parseISO` reads a bare date as local midnight, so it is the same in every time zone. */
export function formatCalendarDate(isoText: string): string {
  return format(parseISO(isoText), "d MMM yyyy");
}

/** `4 Jan`, with the year when it is not the current one. */
export function formatDayAndMonth(isoText: string): string {
  const date = parseISO(isoText);
  return isThisYear(date) ? format(date, "d MMM") : formatCalendarDate(isoText);
}

/** `09:40` today, `Mon` within the week, then `29 Dec`. */
export function formatListDate(timestamp: Timestamp): string {
  const date = parseISO(timestamp);
  const daysAgo = differenceInCalendarDays(new Date(), date);
  if (daysAgo <= 0) return format(date, TIME_PATTERN);
  return daysAgo < 7 ? format(date, "EEE") : formatDayAndMonth(timestamp);
}

/** `Today 10:12`, `Yesterday 16:40` or `4 Jan 10:12`. */
export function formatDayAndTime(timestamp: Timestamp): string {
  const date = parseISO(timestamp);
  const time = format(date, TIME_PATTERN);
  const daysAgo = differenceInCalendarDays(new Date(), date);
  if (daysAgo === 0) return i18n.t("date.today", { time });
  if (daysAgo === 1) return i18n.t("date.yesterday", { time });
  return `${formatDayAndMonth(timestamp)} ${time}`;
}
