import fc from "fast-check";
import sharp from "sharp";
import { FOOT_PATHS } from "../../../components/drawings/foot-paths";
import { computeFingerprint } from "../domain/fingerprint";
import { findDefect } from "../domain/photo-defects";

const SCENE = {
  view: "top",
  skinLuma: 150,
  floorLuma: 90,
  offsetX: 0,
  hasTiles: true,
};

/** From very dark to very pale skin, on any floor that it can be told apart from. */
const sceneArbitrary = fc
  .record({
    view: fc.constantFrom("top", "medial", "posterior"),
    skinLuma: fc.integer({ min: 45, max: 225 }),
    floorLuma: fc.integer({ min: 25, max: 235 }),
    offsetX: fc.integer({ min: -20, max: 20 }),
    hasTiles: fc.boolean(),
  })
  .filter(
    ({ skinLuma, floorLuma }) =>
      Math.abs(skinLuma - floorLuma) >= 25 &&
      Math.max(skinLuma, floorLuma) >= 80,
  );

const toGray = (luma) => `rgb(${luma},${luma},${luma})`;

function renderSvg(content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="384" height="512" viewBox="0 0 300 400">${content}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha();
}

function renderScene({ view, skinLuma, floorLuma, offsetX, hasTiles }) {
  return renderSvg(`
    <rect width="300" height="400" fill="${toGray(floorLuma)}"/>
    <path d="M0 130H300M0 330H300M150 0V400" stroke="black" stroke-width="3" opacity="${hasTiles ? 0.3 : 0}"/>
    <path d="${FOOT_PATHS[view].outline}" fill="${toGray(skinLuma)}" transform="translate(${offsetX})"/>`);
}

async function samplePhoto(image) {
  const jpeg = await image.jpeg({ quality: 80 }).toBuffer();
  const pixels = await sharp(jpeg)
    .resize(192, 256)
    .greyscale()
    .raw()
    .toBuffer();
  const sample = { pixels, width: 192, height: 256 };
  return { sample, fingerprint: computeFingerprint(sample) };
}

async function checkImage(image, otherPhotos = {}) {
  return findDefect(await samplePhoto(image), "foot_top_r", otherPhotos);
}

function checkScenes(predicate) {
  return fc.assert(fc.asyncProperty(sceneArbitrary, predicate), {
    seed: 4,
    numRuns: 20,
  });
}

describe("findDefect", () => {
  it("passes a sharp photo of any skin on any floor", () =>
    checkScenes(async (scene) => {
      expect(await checkImage(renderScene(scene))).toBeNull();
    }));

  it.each([30, 10])(
    "passes dark skin on a plain floor of luma %i",
    async (floorLuma) => {
      const scene = { ...SCENE, skinLuma: 80, floorLuma, hasTiles: false };
      expect(await checkImage(renderScene(scene))).toBeNull();
    },
  );

  it("passes very dark skin with a highlight on a dark floor", async () => {
    const image = renderSvg(`
      <rect width="300" height="400" fill="${toGray(30)}"/>
      <path d="${FOOT_PATHS.top.outline}" fill="${toGray(55)}"/>
      <ellipse cx="150" cy="180" rx="18" ry="50" fill="${toGray(86)}"/>`);
    expect(await checkImage(image)).toBeNull();
  });

  it("passes a sharp foot before an out-of-focus background", async () => {
    const image = renderSvg(`
      <filter id="soft"><feGaussianBlur stdDeviation="5"/></filter>
      <rect width="300" height="400" fill="${toGray(200)}"/>
      <rect y="30" width="300" height="80" filter="url(#soft)"/>
      <path d="${FOOT_PATHS.posterior.outline}" fill="${toGray(170)}" transform="translate(0 60)"/>`);
    expect(await checkImage(image)).toBeNull();
  });

  it("flags a photo at a quarter of its brightness as dark", () =>
    checkScenes(async (scene) => {
      expect(await checkImage(renderScene(scene).linear(0.25))).toEqual({
        type: "dark",
      });
    }));

  it("flags a black room with one bright lamp as dark", async () => {
    const image = renderSvg(
      `<rect width="300" height="400"/><circle cx="150" cy="90" r="52" fill="white"/>`,
    );
    expect(await checkImage(image)).toEqual({ type: "dark" });
  });

  it("flags an out-of-focus photo as blurred", () =>
    checkScenes(async (scene) => {
      expect(await checkImage(renderScene(scene).blur(5))).toEqual({
        type: "blurred",
      });
    }));

  it("flags sideways camera shake as blurred", async () => {
    const kernel = [0, 1, 0].flatMap((weight) => Array(31).fill(weight));
    const image = renderScene(SCENE).convolve({ width: 31, height: 3, kernel });
    expect(await checkImage(image)).toEqual({ type: "blurred" });
  });

  it("flags diagonal camera shake as blurred", async () => {
    const size = 25;
    const kernel = Array.from({ length: size ** 2 }, (_, index) =>
      Number(index % (size + 1) === 0),
    );
    const image = renderScene({
      ...SCENE,
      skinLuma: 225,
      floorLuma: 40,
    }).convolve({ width: size, height: size, kernel });
    expect(await checkImage(image)).toEqual({ type: "blurred" });
  });

  it("flags a recompressed copy of another slot's photo as a duplicate", () =>
    checkScenes(async (scene) => {
      const copy = sharp(
        await renderScene(scene).jpeg({ quality: 70 }).toBuffer(),
      );
      const photos = { foot_top_l: await samplePhoto(renderScene(scene)) };
      expect(await checkImage(copy, photos)).toEqual({
        type: "duplicate",
        otherSlot: "foot_top_l",
      });
    }));

  it("passes the mirror image of another slot's photo", () =>
    checkScenes(async (scene) => {
      const photos = { foot_top_l: await samplePhoto(renderScene(scene)) };
      expect(await checkImage(renderScene(scene).flop(), photos)).toBeNull();
    }));

  it("passes a retake that matches the photo it replaces", async () => {
    const photos = { foot_top_r: await samplePhoto(renderScene(SCENE)) };
    expect(await checkImage(renderScene(SCENE), photos)).toBeNull();
  });
});
