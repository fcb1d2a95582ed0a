import { PHOTO_SLOTS } from "@solewright/domain";
import fc from "fast-check";
import {
  getGuideOrientation,
  isHandsFree,
  PHOTOGRAPHERS,
} from "../domain/guides";
import { readLevel } from "../domain/level";

const photographerArbitrary = fc.constantFrom(...PHOTOGRAPHERS);

/** Each drawing has its landmark (big toe, toes or inner ankle) on the right. */
function getLandmarkSide(...options) {
  const { isMirrored, isRotated } = getGuideOrientation(...options);
  return isMirrored === isRotated ? "right" : "left";
}

describe("getGuideOrientation", () => {
  it.each([
    ["foot_top_l", "self", "right"],
    ["foot_top_l", "helper", "left"],
    ["foot_medial_l", "helper", "right"],
    ["foot_posterior_l", "helper", "right"],
  ])(
    "puts the landmark of %s, taken by %s, on the %s",
    (slot, photographer, side) => {
      expect(getLandmarkSide(slot, photographer, false)).toBe(side);
    },
  );

  it("turns only the views from above for a helper", () => {
    const rotatedSlots = PHOTO_SLOTS.filter(
      (slot) => getGuideOrientation(slot, "helper", false).isRotated,
    );
    expect(rotatedSlots).toEqual(["foot_top_l", "foot_top_r", "foot_scale"]);
  });

  it("draws the right foot as the mirror of the left", () => {
    const viewArbitrary = fc.constantFrom("top", "medial", "posterior");
    fc.assert(
      fc.property(
        viewArbitrary,
        photographerArbitrary,
        fc.boolean(),
        (view, ...options) => {
          const left = getGuideOrientation(`foot_${view}_l`, ...options);
          expect(getGuideOrientation(`foot_${view}_r`, ...options)).toEqual({
            ...left,
            isMirrored: !left.isMirrored,
          });
        },
      ),
      { seed: 2 },
    );
  });

  it("mirrors the guide with a mirrored preview", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...PHOTO_SLOTS),
        photographerArbitrary,
        (slot, photographer) => {
          expect(getLandmarkSide(slot, photographer, true)).not.toBe(
            getLandmarkSide(slot, photographer, false),
          );
        },
      ),
      { seed: 3 },
    );
  });
});

describe("isHandsFree", () => {
  it("holds for the floor-level views of a person alone", () => {
    expect(PHOTO_SLOTS.filter((slot) => isHandsFree(slot, "self"))).toEqual([
      "foot_medial_l",
      "foot_medial_r",
      "foot_posterior_l",
      "foot_posterior_r",
    ]);
  });
});

describe("readLevel", () => {
  it.each([
    ["face up", "foot_top_l", true, { x: 0, y: 0, z: -1 }],
    ["face down", "foot_top_l", false, { x: 0, y: 0, z: 1 }],
    ["upright", "foot_top_l", false, { x: 0, y: -1, z: 0 }],
    ["upright", "foot_posterior_l", true, { x: 0, y: -1, z: 0 }],
    ["on its side", "foot_posterior_l", false, { x: 1, y: 0, z: 0 }],
  ])(
    "reports a phone held %s for %s as level: %s",
    (_pose, slot, isLevel, gravity) => {
      expect(readLevel(gravity, slot).isLevel).toBe(isLevel);
    },
  );

  it("moves the bubble toward the raised corner", () => {
    const { x, y } = readLevel({ x: -0.3, y: -0.3, z: -0.9 }, "foot_top_l");
    expect([Math.sign(x), Math.sign(y)]).toEqual([1, -1]);
  });
});
