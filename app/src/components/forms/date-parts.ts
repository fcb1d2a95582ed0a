import { normalizeDigits } from "@solewright/domain";

const DATE_PART_NAMES = ["day", "month", "year"] as const;
export type DatePartName = (typeof DATE_PART_NAMES)[number];
type DateParts = Readonly<Record<DatePartName, string>>;

export function splitDateParts(value: string): DateParts {
  const [year = "", month = "", day = ""] = value.split("-");
  return { day, month, year };
}

function padToTwoDigits(part: string): string {
  return part.length === 1 ? `0${part}` : part;
}

/** `YYYY-MM-DD`; empty when nothing is typed; an invalid date while parts are missing. */
export function joinDateParts({ day, month, year }: DateParts): string {
  return day || month || year
    ? `${year}-${padToTwoDigits(month)}-${padToTwoDigits(day)}`
    : "";
}

/** Applies typed text to one part. A pasted whole date, day first or year first, fills all three. */
export function updateDateParts(
  parts: DateParts,
  name: DatePartName,
  text: string,
): DateParts {
  const numbers: string[] = normalizeDigits(text).match(/\d+/g) ?? [];
  if (numbers.length !== DATE_PART_NAMES.length)
    return { ...parts, [name]: numbers.join("") };

  const [day, month, year] =
    numbers[0].length === 4 ? numbers.reverse() : numbers;
  return { day, month, year };
}
