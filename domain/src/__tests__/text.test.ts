import fc from "fast-check";
import {
  isBlankText,
  isFutureDate,
  isIsoDate,
  matchesSearchTerms,
  normalizeEmail,
  normalizeLine,
  normalizeSignInCode,
  parseDecimal,
  parseOrderNumber,
  formatOrderNumber,
  sanitizeText,
  toSearchKey,
  toSearchTerms,
} from "..";

const codeUnitsArbitrary = fc
  .array(fc.oneof(fc.nat(0xffff), fc.constantFrom(0, 0x20, 0xd83d, 0xde00)))
  .map((codeUnits) => String.fromCharCode(...codeUnits));

describe("sanitizeText", () => {
  it("always returns well-formed text without NUL", () => {
    fc.assert(
      fc.property(codeUnitsArbitrary, (text) => {
        expect(sanitizeText(text).isWellFormed()).toBe(true);
        expect(sanitizeText(text)).not.toContain("\0");
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("keeps markup, emoji and non-Latin text", () => {
    expect(sanitizeText('<b>"足"</b> 👩‍⚕️\n')).toBe('<b>"足"</b> 👩‍⚕️\n');
  });
});

it("normalizeLine is idempotent", () => {
  fc.assert(
    fc.property(codeUnitsArbitrary, (text) => {
      expect(normalizeLine(normalizeLine(text))).toBe(normalizeLine(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it("isBlankText treats a dictation placeholder as blank", () => {
  expect(isBlankText(" \ufffc ")).toBe(true);
});

it.each([
  " Ann@Example.com ",
  "Ann Lee <ann@example.com>",
  "mailto:ann@example.com",
  "\u202aann@example.com\u202c",
])("normalizeEmail reads %j", (text) => {
  expect(normalizeEmail(text)).toBe("ann@example.com");
});

it.each([
  "0123 4567\n",
  "0123-4567",
  "０１２３４５６７",
  "٠١٢٣٤٥٦٧",
  "०१२३४५६७",
])("normalizeSignInCode reads %j", (text) => {
  expect(normalizeSignInCode(text)).toBe("01234567");
});

it.each([
  ["42,5", 42.5],
  [" 42.5 ", 42.5],
  ["42½", 42.5],
  ["42 1/2", 42.5],
  ["0", 0],
  ["", null],
  ["4 2", null],
  ["1e1", null],
])("parseDecimal reads %j as %p", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

describe("search", () => {
  it.each([
    ["chloe", "Chloé Marchand", true],
    ["o'brien", "Niamh O’Brien", true],
    ["obrien", "Niamh O’Brien", true],
    ["soren", "Søren Groß", true],
    ["Marchand, Chloe", "Chloé Marchand", true],
    ["田中", "田中 花子", true],
    ["50%", "Chloé 50", false],
  ])("%s against %s is %p", (text, name, expected) => {
    expect(matchesSearchTerms(toSearchKey(name), toSearchTerms(text))).toBe(
      expected,
    );
  });

  it("reads back every order number, also past six digits", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 99_999_999 }), (sequenceNumber) => {
        expect(parseOrderNumber(formatOrderNumber(sequenceNumber))).toBe(
          sequenceNumber,
        );
      }),
      { seed: 1 },
    );
  });
});

describe("dates", () => {
  it.each([
    ["1980-03-01", true],
    ["2024-02-29", true],
    ["2023-02-29", false],
    ["0084-03-12", false],
    ["1.3.1980", false],
  ])("isIsoDate(%s) is %p", (text, expected) => {
    expect(isIsoDate(text)).toBe(expected);
  });

  it("accepts today in Kolkata while UTC is still on the previous day", () => {
    expect(isFutureDate("2027-01-09", new Date("2027-01-09T00:30+05:30"))).toBe(
      false,
    );
  });

  it("refuses a date that has begun nowhere", () => {
    expect(isFutureDate("2027-01-10", new Date("2027-01-08T19:00Z"))).toBe(
      true,
    );
  });
});
