import { DRAFT_MEDIA_KINDS, type DraftMediaKind } from "@solewright/domain";
import sharp from "sharp";
import type { SamplePhotoOptions } from "../dev-server-address";
import { drawFoot } from "./foot";
import { MEDIAL_VIEW, POSTERIOR_VIEW, TOP_VIEW } from "./foot-anatomy";
import { getPalette, VARIANT_COUNT } from "./palettes";
import { drawPressureMap } from "./pressure-map";
import { rasterizeSvg } from "./rasterize-svg";
import { drawFloor, drawLighting, drawPaperSheet, drawRoom } from "./rooms";
import { drawShoe } from "./shoe";
import {
  applyTransform,
  createSvgDocument,
  SCENE_WIDTH,
} from "./svg-primitives";

const MIRROR = `translate(${SCENE_WIDTH}) scale(-1 1)`;
const OUT_OF_FOCUS_SIGMA = 14;

const photosByKey = new Map<string, Promise<Buffer>>();

/** Draws a right foot as a left one. */
function drawUnmirroredScene(kind: DraftMediaKind, variant: number): string[] {
  const palette = getPalette(variant);
  const { room } = palette;
  const seed =
    variant * DRAFT_MEDIA_KINDS.length + DRAFT_MEDIA_KINDS.indexOf(kind);

  switch (kind) {
    case "foot_top_l":
    case "foot_top_r":
      return [
        drawFloor(room, seed),
        drawFoot(TOP_VIEW, palette),
        drawLighting(),
      ];
    case "foot_medial_l":
    case "foot_medial_r":
      return [
        drawRoom(room, seed),
        drawFoot(MEDIAL_VIEW, palette),
        drawLighting(),
      ];
    case "foot_posterior_l":
    case "foot_posterior_r":
      return [
        drawRoom(room, seed),
        drawFoot(POSTERIOR_VIEW, palette),
        drawLighting(),
      ];
    case "foot_scale":
      return [
        drawFloor(room, seed),
        drawPaperSheet(),
        drawFoot(TOP_VIEW, palette),
        drawLighting(),
      ];
    case "shoe":
      return [drawRoom(room, seed), drawShoe(palette.fabric), drawLighting()];
    case "pressure_scan":
      return [drawPressureMap(variant % VARIANT_COUNT)];
  }
}

async function renderJpeg(
  kind: DraftMediaKind,
  { variant, isRotated, isBlurred }: Required<SamplePhotoOptions>,
): Promise<Buffer> {
  const layers = drawUnmirroredScene(kind, variant);
  const scene = kind.endsWith("_r")
    ? applyTransform(MIRROR, ...layers)
    : layers.join("");
  return sharp(await rasterizeSvg(createSvgDocument(scene)))
    .rotate(isRotated ? 180 : 0)
    .blur(isBlurred && OUT_OF_FOCUS_SIGMA)
    .jpeg({ quality: 86 })
    .toBuffer();
}

/** A drawn 900 × 1200 px JPEG for `kind`. Equal arguments share one cached Buffer, so do not modify it. */
export function renderSamplePhoto(
  kind: DraftMediaKind,
  {
    variant = 0,
    isRotated = false,
    isBlurred = false,
  }: SamplePhotoOptions = {},
): Promise<Buffer> {
  const key = [kind, variant, isRotated, isBlurred].join();
  const photo =
    photosByKey.get(key) ?? renderJpeg(kind, { variant, isRotated, isBlurred });
  photosByKey.set(key, photo);
  return photo;
}
