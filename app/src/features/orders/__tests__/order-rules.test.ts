import { formatOrderNumber } from "@solewright/domain";
import fc from "fast-check";
import { formatByteCount } from "../../../core/i18n/text-formats";
import { insertByNumber } from "../domain/list-positions";
import { formatElapsedTime, formatShoeSize } from "../domain/order-formats";

it("returns a removed order to its index in either sort direction", () => {
  const sequenceNumbers = fc.uniqueArray(
    fc.integer({ min: 999_990, max: 1_000_010 }),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(
      sequenceNumbers,
      fc.nat(),
      fc.boolean(),
      (numbers, offset, isOldestFirst) => {
        const orders = numbers
          .sort((left, right) => (isOldestFirst ? left - right : right - left))
          .map((sequenceNumber) => ({
            number: formatOrderNumber(sequenceNumber),
          }));
        const removedOrder = orders[offset % orders.length];
        const otherOrders = orders.filter((order) => order !== removedOrder);

        expect(
          insertByNumber(otherOrders, removedOrder, { isOldestFirst }),
        ).toEqual(orders);
      },
    ),
    { seed: 1 },
  );
});

it.each([
  [-5, "Just now"],
  [0, "Just now"],
  [59, "59 min"],
  [60, "1 h"],
  [1439, "23 h"],
  [1440, "1 day"],
  [4320, "3 days"],
])("formats %i elapsed minutes as %s", (minutes, expected) => {
  const since = "2026-03-28T12:00:00Z";
  expect(
    formatElapsedTime(since, new Date(Date.parse(since) + minutes * 60_000)),
  ).toBe(expected);
});

it.each([
  [1, "1 KB"],
  [84 * 1024, "84 KB"],
  [1.5 * 1024 * 1024, "1.5 MB"],
])("formats %i bytes as %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it.each([
  ["UK", 0, "UK 0 Child's"],
  ["EU", 20, "EU 20"],
  ["US", null, ""],
])("formats the child's size %s %s", (shoeSizeSystem, shoeSize, expected) => {
  expect(
    formatShoeSize({ shoeSizeSystem, shoeSize, shoeSizeScale: "child" }),
  ).toBe(expected);
});
