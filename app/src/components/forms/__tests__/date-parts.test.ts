import { isIsoDate } from "@solewright/domain";
import fc from "fast-check";
import { joinDateParts, splitDateParts, updateDateParts } from "../date-parts";

const EMPTY_PARTS = splitDateParts("");

it("joins every date that is typed without leading zeros", () => {
  const dateArbitrary = fc.date({
    min: new Date("1900-01-01"),
    max: new Date("2100-01-01"),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const parts = {
        day: `${date.getUTCDate()}`,
        month: `${date.getUTCMonth() + 1}`,
        year: `${date.getUTCFullYear()}`,
      };
      expect(joinDateParts(parts)).toBe(date.toISOString().slice(0, 10));
    }),
    { seed: 1 },
  );
});

it.each([
  "25.3.1984",
  "25/03/1984",
  "3/25/1984",
  "1984-03-25",
  "1984-03-25T00:00:00",
  "DOB: 25/03/1984 0:00",
  "25 Mar 1984",
  "March 25th, 1984",
])("spreads the pasted date %s over the three parts", (text) => {
  expect(joinDateParts(updateDateParts(EMPTY_PARTS, "day", text))).toBe(
    "1984-03-25",
  );
});

it.each(["3.12.1984", "3. 12. 1984"])(
  "reads the dotted date %s day first",
  (text) => {
    expect(joinDateParts(updateDateParts(EMPTY_PARTS, "day", text))).toBe(
      "1984-12-03",
    );
  },
);

it.each([
  "3/12/1984",
  "3-12-1984",
  "3 / 12 / 1984",
  "3 12 1984",
  "3/12/1984.",
  "DOB: 3/12/1984",
  "3/12/1984 0:00",
])("never guesses the order of day and month in %s", (text) => {
  expect(updateDateParts(EMPTY_PARTS, "day", text)).toEqual({
    day: "",
    month: "",
    year: "1984",
  });
});

it("never guesses the century of a two-digit year", () => {
  expect(isIsoDate(joinDateParts({ day: "12", month: "3", year: "84" }))).toBe(
    false,
  );
});

it("joins empty parts to an empty value", () => {
  expect(joinDateParts(EMPTY_PARTS)).toBe("");
});
