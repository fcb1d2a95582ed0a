import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";

/** A calendar date as `YYYY-MM-DD`, the same in every time zone. */
export type IsoDate = string;
/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

const MIN_YEAR = 1900;
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

export function isIsoDate(text: string): boolean {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  if (!match) return false;
  const [year, month, day] = match.slice(1).map(Number);
  return year >= MIN_YEAR && isExists(year, month - 1, day);
}

/** The calendar date of `instant` in the device's time zone. */
export function toLocalIsoDate(instant: Date): IsoDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** True when `date` has not begun in any time zone. */
export function isFutureDate(date: IsoDate, now: Date): boolean {
  const latestToday = new Date(now.getTime() + MAX_UTC_OFFSET_MS);
  return date > latestToday.toISOString().slice(0, 10);
}
