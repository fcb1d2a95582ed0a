import fc from "fast-check";
import { fitInside, limitLongEdge } from "../sizing";

const edge = fc.integer({ min: 1, max: 20_000 });
const sizeArbitrary = fc.record({ width: edge, height: edge });

function checkSizes(predicate) {
  fc.assert(fc.property(sizeArbitrary, sizeArbitrary, predicate), { seed: 1 });
}

describe("limitLongEdge", () => {
  it("scales a 12 MP photo to 1536 by 2048", () => {
    expect(limitLongEdge({ width: 3024, height: 4032 }, 2048)).toEqual({
      width: 1536,
      height: 2048,
    });
  });

  it("limits the long edge and never enlarges", () => {
    checkSizes((size) => {
      const { width, height } = limitLongEdge(size, 2048);
      expect(Math.max(width, height)).toBe(
        Math.min(2048, Math.max(size.width, size.height)),
      );
    });
  });

  it("keeps the aspect ratio to within one pixel", () => {
    checkSizes((size) => {
      const { width, height } = limitLongEdge(size, 2048);
      const errorPx =
        Math.abs(width * size.height - height * size.width) /
        Math.max(size.width, size.height);
      expect(errorPx).toBeLessThanOrEqual(1);
    });
  });

  it("keeps one pixel of a very thin image", () => {
    expect(limitLongEdge({ width: 20_000, height: 1 }, 2048).height).toBe(1);
  });
});

describe("fitInside", () => {
  it("touches the bounds without exceeding them", () => {
    checkSizes((size, bounds) => {
      const { width, height } = fitInside(size, bounds);
      expect(Math.min(bounds.width - width, bounds.height - height)).toBe(0);
    });
  });
});
