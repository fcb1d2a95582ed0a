import { drawGroundShadow } from "./foot";
import {
  applyBlur,
  applyClip,
  applyTransform,
  drawRepeated,
  drawShape,
  drawStroke,
} from "./svg-primitives";

const UPPER =
  "M27 268C20 244 28 216 32 190Q35 178 46 184C62 204 90 206 104 186L112 170Q120 162 129 172C152 196 186 224 226 236C256 243 276 250 277 270L150 284Z";
const SOLE =
  "M24 260C70 262 120 270 170 272C220 274 256 270 278 262Q285 272 276 281C256 294 226 296 196 296H40Q20 296 19 284Q19 270 24 260Z";
const TREAD = "M24 292Q30 296 42 296H196C226 296 256 293 276 281";
const HEEL_AND_TOE_CAPS =
  "M20 214C52 218 76 238 84 272H20ZM232 232C222 246 220 260 222 280H290V232Z";

function drawUpper(color: string): string {
  const mesh = drawRepeated(
    120,
    (index) => `M${index * 3 - 60} 160l70 130m0 -130l-70 130`,
  );
  return applyClip(
    "upper",
    UPPER,
    drawShape(UPPER, color),
    drawStroke(mesh, "#fff", 0.4, 0.16),
    drawShape(HEEL_AND_TOE_CAPS, color),
    drawStroke(HEEL_AND_TOE_CAPS, "#fff", 0.7, 0.45),
    drawStroke(
      "M34 186Q40 180 46 188C62 208 92 210 108 188C134 200 164 228 200 240",
      color,
      15,
    ),
    drawStroke(
      "M50 204C66 218 94 218 109 199C134 210 162 236 198 248L208 232",
      "#fff",
      0.7,
      0.45,
    ),
    applyBlur(
      "broad",
      drawStroke(UPPER, "#000", 14, 0.45),
      drawStroke("M60 232Q150 232 250 252", "#fff", 18, 0.18),
    ),
  );
}

function drawLace(index: number): string {
  return applyTransform(
    `translate(${120 + index * 15} ${195 + index * 10})`,
    drawStroke("M0 0h.1", "#14181c", 5),
    drawStroke("M0 0Q6 -12 18 -15", "#000", 4, 0.3),
    drawStroke("M0 0Q6 -13 18 -16", "#f4f1ea", 2.8),
  );
}

export function drawShoe(color: string): string {
  return [
    drawGroundShadow({
      castShadow: "M0 268L60 250L270 272L280 294Q150 312 12 302Z",
      contactLine: TREAD,
    }),
    drawShape("M40 184Q76 176 110 178L100 210H50Z", "#1d2126"),
    drawUpper(color),
    drawRepeated(5, drawLace),
    applyClip(
      "sole",
      SOLE,
      drawShape(SOLE, "#f4f1ea"),
      applyBlur("medium", drawStroke(SOLE, "#5c5444", 6, 0.4)),
      drawStroke(
        "M24 276C80 276 120 286 200 285M24 283C60 283 80 288 110 289",
        "#5c5444",
        1,
        0.25,
      ),
    ),
    drawStroke(TREAD, "#a9783f", 4),
  ].join("");
}
