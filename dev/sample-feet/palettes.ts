export interface SkinTone {
  readonly base: string;
  readonly highlight: string;
  readonly shadow: string;
  /** Toe tips, heel and sole. */
  readonly blush: string;
  readonly nail: string;
}

export interface Room {
  readonly flooring: "planks" | "tiles";
  readonly floor: string;
  readonly joint: string;
  readonly wall: string;
}

export interface Palette {
  readonly skin: SkinTone;
  readonly room: Room;
  /** Trousers and shoe. */
  readonly fabric: string;
}

// prettier-ignore
const PALETTES: readonly Palette[] = [
  {
    skin: { base: "#d29a72", highlight: "#f3cfae", shadow: "#74401f", blush: "#d67f66", nail: "#e9b9a6" },
    room: { flooring: "tiles", floor: "#b9c2c4", joint: "#7f898c", wall: "#d5e2df" },
    fabric: "#34506f",
  },
  {
    skin: { base: "#875738", highlight: "#c5946e", shadow: "#301709", blush: "#b97c5c", nail: "#cf9f88" },
    room: { flooring: "planks", floor: "#dfc8a4", joint: "#96754a", wall: "#dfe5ea" },
    fabric: "#566b4f",
  },
  {
    skin: { base: "#e9bb9f", highlight: "#fde5d3", shadow: "#93563c", blush: "#e48f7e", nail: "#f0c2b8" },
    room: { flooring: "planks", floor: "#96714f", joint: "#49301a", wall: "#b9c9d3" },
    fabric: "#3d424c",
  },
  {
    skin: { base: "#b57b52", highlight: "#e2b58c", shadow: "#552b12", blush: "#c67c5e", nail: "#dfae97" },
    room: { flooring: "tiles", floor: "#ded8cb", joint: "#a39b8a", wall: "#c3d0c0" },
    fabric: "#74394a",
  },
];

export const VARIANT_COUNT = PALETTES.length;

export function getPalette(variant: number): Palette {
  return PALETTES[variant % VARIANT_COUNT];
}
