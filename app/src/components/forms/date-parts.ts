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

const MONTH_ABBREVIATIONS =
  "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const TRAILING_TIME = /\d\d?:\d\d.*/;
/** Countries that separate with dots put the day before the month. */
const DOTTED_DATE = /\d\. ?\d+\. ?\d/;

function extractNumbers(text: string): string[] {
  return normalizeDigits(text).replace(TRAILING_TIME, "").match(/\d+/g) ?? [];
}

/** True for `3/12/1984`, which is day first in Europe and month first in the US. */
export function isAmbiguousDate(text: string): boolean {
  const numbers = extractNumbers(text);
  if (numbers.length !== DATE_PART_NAMES.length) return false;
  if (DOTTED_DATE.test(normalizeDigits(text))) return false;
  const [first, second] = numbers.map(Number);
  return first !== second && first <= 12 && second <= 12;
}

function parseWholeDate(
  text: string,
  numbers: readonly string[],
): DateParts | null {
  const [first, second, third] = numbers;
  const monthIndex = MONTH_ABBREVIATIONS.findIndex((name) =>
    text.toLowerCase().includes(name),
  );
  if (monthIndex >= 0 && numbers.length === 2)
    return { day: first, month: String(monthIndex + 1), year: second };

  if (numbers.length !== DATE_PART_NAMES.length) return null;
  if (first.length === 4) return { year: first, month: second, day: third };
  if (isAmbiguousDate(text)) return { day: "", month: "", year: third };
  return Number(second) > 12
    ? { month: first, day: second, year: third }
    : { day: first, month: second, year: third };
}

/** Applies typed text to one part. A pasted whole date fills all three, or only the year if it is ambiguous. */
export function updateDateParts(
  parts: DateParts,
  name: DatePartName,
  text: string,
): DateParts {
  const numbers = extractNumbers(text);
  return (
    parseWholeDate(text, numbers) ?? { ...parts, [name]: numbers.join("") }
  );
}
