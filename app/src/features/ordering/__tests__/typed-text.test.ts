import fc from "fast-check";
import { toggleSavedText } from "../domain/prescription-text";
import { parseShoeSize } from "../domain/shoe-size-input";
import { parseWeightKg, toWholePounds } from "../domain/weight-input";

fc.configureGlobal({ seed: 21, numRuns: 200 });

test.each([
  ["42,5", 42.5],
  [" 42½ ", 42.5],
  ["8 1/2", 8.5],
  ["EU 42", 42],
  ["size 8 USA", 8],
  ["8W", null],
  ["42/43", null],
])("the shoe size %j is read as %j", (text, expected) => {
  expect(parseShoeSize(text).shoeSize).toBe(expected);
});

test.each([
  ["64", 64],
  ["64kg", 64],
  [" 72,5 Kilos ", 72.5],
  ["140 lb", 63.5],
  ["140lbs.", 63.5],
  ["10 stone", 63.5],
  ["10st 4lb", 65.3],
  ["10 st 4", 65.3],
  ["lb", null],
  ["64 kg lb", null],
  ["", null],
])("the weight %j is read as %j", (text, expected) => {
  expect(parseWeightKg(text)).toBe(expected);
});

test("a weight typed in pounds converts back to the same pounds", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999 }), (pounds) => {
      expect(toWholePounds(parseWeightKg(`${pounds} lb`))).toBe(pounds);
    }),
  );
});

test("toggling a saved text twice restores the prescription", () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom(..."ab$& \n") })
    .map((text) => text.trim());
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prescription, suffix) => {
      const savedText = `Heel cup${suffix}`;
      const withSavedText = toggleSavedText(prescription, savedText);
      expect(toggleSavedText(withSavedText, savedText)).toBe(prescription);
    }),
  );
});
