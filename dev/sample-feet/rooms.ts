import type { Room } from "./palettes";
import {
  applyTransform,
  createRandom,
  drawRepeated,
  drawShape,
  drawStroke,
} from "./svg-primitives";

const PLANK_WIDTH = 74;
const TILE_SIZE = 190;
const HORIZON_Y = 214;

function drawPlanks({ joint }: Room, random: () => number): string {
  return drawRepeated(14, (index) => {
    const left = (index - 5) * PLANK_WIDTH;
    const grain = drawRepeated(30, () => {
      const bend = random() * 14 - 7;
      const path = `M${left + random() * PLANK_WIDTH} ${random() * 420 - 260}q${bend} 90 0 180t0 180`;
      return drawStroke(
        path,
        joint,
        0.3 + random() ** 3 * 3,
        0.05 + random() * 0.16,
      );
    });
    return [
      drawShape(
        `M${left} -200h${PLANK_WIDTH}v800H${left}Z`,
        joint,
        random() * 0.2,
      ),
      grain,
      drawStroke(
        `M${left} -200v800M${left} ${random() * 400}h${PLANK_WIDTH}`,
        joint,
        1,
        0.8,
      ),
      drawStroke(`M${left + 1} -200v800`, "#fff", 0.6, 0.25),
    ].join("");
  });
}

function drawTiles({ joint }: Room, random: () => number): string {
  const speckles = drawRepeated(3000, (index) => {
    const path = `M${random() * 700 - 200} ${random() * 520 - 60}l${random() * 1.6} ${random() - 0.5}`;
    return drawStroke(
      path,
      index % 3 ? joint : "#fff",
      0.5 + random() ** 4 * 2.6,
      0.2 + random() * 0.3,
    );
  });
  const joints = drawRepeated(5, (index) => {
    const offset = (index - 1) * TILE_SIZE + 20;
    return `M${offset} -200v800M-400 ${offset}h1100`;
  });
  return (
    speckles +
    drawStroke(joints, "#fff", 3.6, 0.3) +
    drawStroke(joints, joint, 2)
  );
}

/** The floor from above. `seed` moves the joints and changes the texture. */
export function drawFloor(room: Room, seed: number): string {
  const random = createRandom(seed);
  const drawTexture = room.flooring === "planks" ? drawPlanks : drawTiles;
  return applyTransform(
    `rotate(${random() * 8 - 4} 150 200) translate(${random() * 40} ${random() * 40})`,
    drawShape("M-400 -200h1100v800H-400Z", room.floor),
    drawTexture(room, random),
  );
}

/** The floor, skirting board and wall, from floor level. */
export function drawRoom(room: Room, seed: number): string {
  const skirtingTop = HORIZON_Y - 44;
  return [
    applyTransform(
      "translate(150 306) scale(1 0.36) rotate(90) translate(-150 -200)",
      drawFloor(room, seed),
    ),
    `<linearGradient id="depth" x2="0" y2="1"><stop stop-opacity=".28"/><stop offset="1" stop-opacity="0"/></linearGradient>`,
    drawShape(`M0 ${HORIZON_Y}h300v60H0Z`, "url(#depth)"),
    drawShape(`M0 0h300V${HORIZON_Y}H0Z`, room.wall),
    drawShape(`M0 ${skirtingTop}h300V${HORIZON_Y}H0Z`, "#f3f2ee"),
    drawStroke(`M0 ${skirtingTop}h300m0 8H0`, "#000", 1.2, 0.13),
    drawStroke(`M0 ${HORIZON_Y}h300`, "#000", 1.4, 0.35),
  ].join("");
}

export function drawPaperSheet(): string {
  const sheet = "M27 17L272 14L277 361L31 364Z";
  return (
    applyTransform("translate(.8 1.2)", drawStroke(sheet, "#000", 2, 0.2)) +
    drawShape(sheet, "#f7f8f9")
  );
}

/** Window light from the upper right. */
export function drawLighting(): string {
  return `<radialGradient id="light" cx=".78" cy=".25" r="1.05"><stop stop-color="#fff" stop-opacity=".12"/><stop offset=".45" stop-color="#888" stop-opacity="0"/><stop offset="1" stop-color="#140c04" stop-opacity=".3"/></radialGradient>${drawShape("M0 0h300v400H0Z", "url(#light)")}`;
}
