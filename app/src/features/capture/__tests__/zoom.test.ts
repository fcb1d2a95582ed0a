import fc from "fast-check";
import { limitPan, MAX_SCALE, scaleAround } from "../domain/zoom";

const coordinate = fc.integer({ min: -500, max: 500 });
const scaleArbitrary = fc.double({ min: 1, max: MAX_SCALE, noNaN: true });
const zoomArbitrary = fc.record({
  scale: scaleArbitrary,
  x: coordinate,
  y: coordinate,
});

describe("scaleAround", () => {
  it("keeps the image point under the anchor still", () => {
    fc.assert(
      fc.property(
        zoomArbitrary,
        scaleArbitrary,
        coordinate,
        (zoom, factor, anchorX) => {
          const getImageX = ({ scale, x }) => (anchorX - x) / scale;
          expect(
            getImageX(scaleAround(zoom, factor, { x: anchorX, y: 0 })),
          ).toBeCloseTo(getImageX(zoom));
        },
      ),
      { seed: 7 },
    );
  });
});

describe("limitPan", () => {
  const imageSize = { width: 1500, height: 2000 };
  const frameSize = { width: 1000, height: 400 };

  it("stops at the image's edge", () => {
    expect(limitPan({ scale: 2, x: 0, y: 999 }, imageSize, frameSize).y).toBe(
      200,
    );
  });

  it("keeps an axis centered while the image is narrower than the frame", () => {
    expect(limitPan({ scale: 2, x: 999, y: 0 }, imageSize, frameSize).x).toBe(
      0,
    );
  });
});
