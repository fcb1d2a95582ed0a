import type { FootAnatomy } from "./foot-anatomy";
import type { Palette, SkinTone } from "./palettes";
import {
  applyBlur,
  applyClip,
  applyTransform,
  createRandom,
  drawRepeated,
  drawShape,
  drawStroke,
} from "./svg-primitives";

const NAIL_OUTLINE =
  "M-9.5 -4C-9 -12 9 -12 9.5 -4C10 4 8 10 0 10C-8 10 -10 4 -9.5 -4Z";
const CUFF_ROLL =
  "M-50 -26Q0 -16 50 -26Q56 -14 49 -2Q0 10 -49 -2Q-56 -14 -50 -26Z";

function drawNail(skin: SkinTone): string {
  return [
    drawStroke(NAIL_OUTLINE, skin.shadow, 2, 0.3),
    drawShape(NAIL_OUTLINE, skin.nail),
    drawShape("M-5 8.6Q0 2 5 8.6Q0 11 -5 8.6Z", "#fff", 0.3),
    drawStroke("M-8 -5.5C-5 -10.5 5 -10.5 8 -5.5", "#fff6ea", 1.9, 0.75),
    drawStroke("M3.5 -4Q4.5 -1 3.8 2.5", "#fff", 2.4, 0.3),
  ].join("");
}

function drawCuff(fabric: string): string {
  const outline = `M-52 -80H52L48 -20H-48Z${CUFF_ROLL}`;
  const twill = drawRepeated(90, (index) => `M${index * 2 - 120} 10l60 -90`);
  return applyClip(
    "cuff",
    outline,
    drawShape(outline, fabric),
    drawShape(CUFF_ROLL, "#fff", 0.2),
    drawStroke(twill, "#fff", 0.4, 0.12),
    applyBlur(
      "medium",
      drawStroke(
        "M-50 -29Q0 -19 50 -29M-24 -28L-16 -60M18 -28L26 -56",
        "#000",
        4,
        0.4,
      ),
      drawStroke("M-52 -70V0Q0 12 54 0V-70", "#000", 9, 0.35),
      drawStroke("M-24 -14Q10 -9 42 -17", "#fff", 4, 0.2),
    ),
    drawStroke("M-50 -22Q0 -12 50 -22", "#f0dcb4", 0.5, 0.6),
  );
}

function drawPores(skin: SkinTone): string {
  const random = createRandom(1);
  const createDots = (): string =>
    drawRepeated(
      5000,
      () => `M${30 + random() * 240} ${30 + random() * 360}h.2`,
    );
  return (
    drawStroke(createDots(), skin.shadow, 0.7, 0.1) +
    drawStroke(createDots(), skin.highlight, 0.8, 0.14)
  );
}

function drawSkin(anatomy: FootAnatomy, skin: SkinTone): string {
  return applyClip(
    "skin",
    anatomy.outline,
    drawShape(anatomy.outline, skin.base),
    applyBlur(
      "broad",
      drawStroke(anatomy.blush, skin.blush, 22, 0.7),
      drawStroke(anatomy.broadHighlights, skin.highlight, 24, 0.62),
      drawStroke(anatomy.broadShadows, skin.shadow, 16, 0.3),
      drawStroke(anatomy.outline, skin.shadow, 11, 0.42),
      applyTransform(
        anatomy.cuff,
        drawStroke("M-50 0Q0 12 50 0", skin.shadow, 16, 0.7),
      ),
    ),
    applyBlur(
      "medium",
      drawStroke(anatomy.ridges, skin.highlight, 5, 0.48),
      drawStroke(anatomy.hollows, skin.shadow, 4, 0.26),
      drawStroke(anatomy.veins, "#4d6272", 2.4, 0.13),
      drawStroke(anatomy.toeGaps, skin.shadow, 3.5, 0.45),
      drawStroke(anatomy.outline, skin.shadow, 2.5, 0.45),
    ),
    drawStroke(anatomy.toeGaps, skin.shadow, 0.9, 0.55),
    drawStroke(anatomy.creases, skin.shadow, 1.5, 0.08),
    drawStroke(anatomy.creases, skin.shadow, 0.5, 0.14),
    drawPores(skin),
    ...anatomy.nails.map((nail) => applyTransform(nail, drawNail(skin))),
  );
}

export function drawGroundShadow({
  castShadow,
  contactLine,
}: Pick<FootAnatomy, "castShadow" | "contactLine">): string {
  return (
    applyBlur("broad", drawShape(castShadow, "#1a1008", 0.4)) +
    // Stacked strokes render much faster than another blur filter.
    drawRepeated(12, (index) =>
      drawStroke(contactLine, "#1a1008", index + 1, 0.055),
    )
  );
}

export function drawFoot(anatomy: FootAnatomy, palette: Palette): string {
  return (
    drawGroundShadow(anatomy) +
    drawSkin(anatomy, palette.skin) +
    applyTransform(anatomy.cuff, drawCuff(palette.fabric))
  );
}
