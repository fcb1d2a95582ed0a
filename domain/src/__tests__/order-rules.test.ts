import fc from "fast-check";
import {
  getAllowedTransitions,
  getMediaFileName,
  getOpenRetakeSlots,
  getSlotHistory,
  MEDIA_KINDS,
  PHOTO_SLOTS,
} from "..";

it.each([
  ["clinician", "draft", ["submitted"]],
  ["clinician", "submitted", ["cancelled"]],
  ["clinician", "in_production", []],
  ["patient", "submitted", []],
  ["manufacturer", "submitted", ["in_production", "cancelled"]],
  ["manufacturer", "in_production", ["shipped", "cancelled"]],
  ["manufacturer", "shipped", ["delivered"]],
  ["manufacturer", "delivered", []],
  ["manufacturer", "cancelled", []],
])("a %s can move a %s order to %j", (role, status, expected) => {
  expect(
    getAllowedTransitions({ id: "user", role }, { status, createdBy: "user" }),
  ).toEqual(expected);
});

describe("retakes", () => {
  const original = { id: "original", kind: "foot_top_l", replacesSlot: null };
  const retake = { id: "retake", kind: "followup", replacesSlot: "foot_top_l" };
  const request = { mediaIds: [], retakeSlots: ["foot_top_l", "foot_top_r"] };
  const answer = { mediaIds: ["retake"], retakeSlots: [] };
  const order = {
    status: "submitted",
    media: [original, retake],
    followUps: [request, answer],
  };

  it("an answer clears only its own slot", () => {
    expect(getOpenRetakeSlots(order)).toEqual(["foot_top_r"]);
  });

  it("a later request opens the slot again", () => {
    expect(
      getOpenRetakeSlots({ ...order, followUps: [request, answer, request] }),
    ).toEqual(request.retakeSlots);
  });

  it("a slot's history ends in its newest photo", () => {
    expect(getSlotHistory(order, "foot_top_l")).toEqual([original, retake]);
  });
});

describe("getMediaFileName", () => {
  it("names the order and the slot", () => {
    const media = { id: "1", kind: "foot_top_l", mime: "image/jpeg" };
    expect(
      getMediaFileName({ number: "ORD-000123", media: [media] }, media),
    ).toBe("ORD-000123-left-top.jpg");
  });

  it("never repeats a name within an order", () => {
    const mediaArbitrary = fc.record({
      kind: fc.constantFrom(...MEDIA_KINDS),
      replacesSlot: fc.constantFrom(null, ...PHOTO_SLOTS),
    });
    fc.assert(
      fc.property(fc.array(mediaArbitrary, { maxLength: 30 }), (files) => {
        const order = {
          number: "ORD-000001",
          media: files.map((file, id) => ({ ...file, id })),
        };
        const names = new Set(
          order.media.map((media) => getMediaFileName(order, media)),
        );
        expect(names.size).toBe(files.length);
      }),
      { seed: 1 },
    );
  });
});
