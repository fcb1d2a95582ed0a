import fc from "fast-check";
import {
  emailSchema,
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

it.each([
  ["direction marks", "\u202a+353 91 555 0100\u202c", "+353 91 555 0100"],
  ["a zero-width space", "01067 \u200b", "01067"],
  ["a soft hyphen", "Mar\u00adchand", "Marchand"],
  ["a control character", "42090210\u001d9400", "420902109400"],
])("normalizeLine removes %s", (_name, text, expected) => {
  expect(normalizeLine(text)).toBe(expected);
});

it("normalizeLine keeps the joiner in a Persian name", () => {
  expect(normalizeLine("علی\u200cرضا")).toBe("علی\u200cرضا");
});

it("isBlankText treats a dictation placeholder as blank", () => {
  expect(isBlankText(" \ufffc ")).toBe(true);
});

it.each([
  " Ann@Example.com ",
  "Ann Lee <ann@example.com>",
  "mailto:ann@example.com",
  "\u202aann@example.com\u202c",
  "Ann Lee <ann@example.com>;",
  "ann@example.com.",
  "Ann@example.com <ann@example.com>",
  '"ann@example.com" <ann@example.com>',
  "ann@example.com<mailto:ann@example.com>",
  "mailto:ann@example.com?subject=Insoles",
  "ａｎｎ＠ｅｘａｍｐｌｅ．ｃｏｍ",
])("normalizeEmail reads %j", (text) => {
  expect(normalizeEmail(text)).toBe("ann@example.com");
});

it("normalizeEmail converts a typographic apostrophe", () => {
  expect(normalizeEmail("o’brien@example.com")).toBe("o'brien@example.com");
});

it.each([
  "bob@example.com <ann@example.com>",
  "Bob <bob@example.com>; Ann <ann@example.com>",
  "mailto:bob@example.com,ann@example.com",
])("emailSchema refuses the two addresses in %j", (text) => {
  expect(emailSchema.isValidSync(text)).toBe(false);
});

it.each([
  "0123 4567\n",
  "0123-4567",
  "０１２３４５６７",
  "٠١٢٣٤٥٦٧",
  "०१२३४५६७",
  "۰۱۲۳۴۵۶۷",
  "০১২৩৪৫৬৭",
  "၀၁၂၃၄၅၆၇",
])("normalizeSignInCode reads %j", (text) => {
  expect(normalizeSignInCode(text)).toBe("01234567");
});

it.each([
  ["42,5", 42.5],
  [" 42.5 ", 42.5],
  ["42½", 42.5],
  ["42 1/2", 42.5],
  ["½", 0.5],
  ["8-1/2", 8.5],
  ["8 1⁄2", 8.5],
  ["8 1/20", null],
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
    ["\u202aChloe\u202c", "Chloé Marchand", true],
    ["marchand", "Chloé Mar\u00adchand", true],
    ["C. Marchand", "Chloé Marchand", true],
    ["St. John", "Ann St John", true],
    ["Smith—Jones", "Ann Smith-Jones", true],
    ['"Bob"', "Robert “Bob” Lee", true],
    ["ka'iulani", "Kaʻiulani Akana", true],
    ["hili", "Marija Ħili", true],
    ["احمد", "أَحْمَد", true],
    ["عليرضا", "علی\u200cرضا", true],
    ["שרה", "שָׂרָה", true],
    ["50%", "Chloé 50", false],
  ])("%s against %s is %p", (text, name, expected) => {
    expect(matchesSearchTerms(toSearchKey(name), toSearchTerms(text))).toBe(
      expected,
    );
  });

  it.each([
    ["Order ORD-000123", 123],
    ["order #123", 123],
    ["ORD—000123.", 123],
    ["Orde 123", null],
    ["12.3", null],
  ])("parseOrderNumber reads %j as %p", (text, expected) => {
    expect(parseOrderNumber(text)).toBe(expected);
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
