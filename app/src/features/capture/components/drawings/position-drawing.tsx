import type { PhotoSlot } from "@solewright/domain";
import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";
import { FOOT_PATHS, PRODUCT_PATHS } from "../../../../components";
import { colors } from "../../../../theme/tokens";
import { SLOT_GUIDES, type GuideView } from "../../domain/guides";
import { FigureGroup, GuideCanvas, type Figure } from "./slot-drawing";

interface Scene {
  readonly figures: readonly Figure[];
  /** Seen edge on. */
  readonly phone: { x: number; y: number; width: number; height: number };
  readonly fieldOfView: string;
}

const FLOOR: Figure = { paths: { outline: "", detail: "M14 340H286" } };
const STANDING_FOOT = { ...FOOT_PATHS.medial, floor: undefined };

const FROM_ABOVE: Scene = {
  figures: [FLOOR, { paths: STANDING_FOOT, scale: 0.78, x: 22, y: 110 }],
  phone: { x: 148, y: 52, width: 104, height: 17 },
  fieldOfView: "M166 69L36 338H268Z",
};

/** Top views and the heel are drawn from the side; the inner side and the shoe from above. */
const SCENES: Readonly<Record<GuideView, Scene>> = {
  top: FROM_ABOVE,
  scale: FROM_ABOVE,
  medial: {
    figures: [{ paths: FOOT_PATHS.top, scale: 0.5, x: -14, y: 12 }],
    phone: { x: 256, y: 82, width: 17, height: 66 },
    fieldOfView: "M256 115L56 16V214Z",
  },
  posterior: {
    figures: [FLOOR, { paths: STANDING_FOOT, scale: 0.62, x: 118, y: 156 }],
    phone: { x: 22, y: 234, width: 17, height: 104 },
    fieldOfView: "M39 254L166 160V338H140Z",
  },
  shoe: {
    figures: [{ paths: PRODUCT_PATHS.insole, scale: 2.5, x: -50, y: 80 }],
    phone: { x: 256, y: 167, width: 17, height: 66 },
    fieldOfView: "M256 200L66 76V324Z",
  },
};

const OTHER_FOOT: readonly Figure[] = [
  { paths: FOOT_PATHS.top, scale: 0.5, x: -212, y: 200 },
];

/** Where the phone goes, relative to the foot. Fills its parent. */
export function PositionDrawing({
  slot,
}: {
  readonly slot: PhotoSlot;
}): ReactElement {
  const { view, side } = SLOT_GUIDES[slot];
  const { figures, phone, fieldOfView } = SCENES[view];
  return (
    <GuideCanvas isMirrored={side === "right"} isRotated={false}>
      <Path d={fieldOfView} fill={colors.guide} opacity={0.28} />
      <FigureGroup figures={figures} color={colors.action} strokeWidth={4} />
      {view === "medial" && (
        <G transform="scale(-1 1)" opacity={0.45}>
          <FigureGroup
            figures={OTHER_FOOT}
            color={colors.action}
            strokeWidth={3}
          />
        </G>
      )}
      <Rect {...phone} rx={7} fill={colors.text} />
    </GuideCanvas>
  );
}
