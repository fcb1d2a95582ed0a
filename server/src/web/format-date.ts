const DATE_FORMAT = new Intl.DateTimeFormat("en-GB", {
  dateStyle: "medium",
  timeZone: "UTC",
});

/** Formats as `1 Mar 1980`. A calendar date reads the same in every server time zone. */
export function formatUtcDate(date: Date | string): string {
  return DATE_FORMAT.format(new Date(date));
}
