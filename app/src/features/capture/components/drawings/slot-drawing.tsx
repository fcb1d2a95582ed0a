import type { PhotoSlot } from "@solewright/domain";
import { memo, type ReactElement, type ReactNode } from "react";
import Svg, { G } from "react-native-svg";
import {
  FOOT_PATHS,
  GUIDE_VIEW_BOX,
  LineArt,
  PRODUCT_PATHS,
  type GuidePaths,
} from "../../../../components";
import { colors } from "../../../../theme/tokens";
import {
  getGuideOrientation,
  SLOT_GUIDES,
  type GuideOrientation,
  type GuideView,
} from "../../domain/guides";

/** A drawing that is scaled, then moved to `x` and `y` of the guide's view box. */
export interface Figure {
  readonly paths: GuidePaths;
  readonly scale?: number;
  readonly x?: number;
  readonly y?: number;
}

/** Between the proportions of A4 and Letter. */
const PAPER_PATHS = { outline: "M27 22H273V355H27Z", detail: "" };

export const GUIDE_FIGURES: Readonly<Record<GuideView, readonly Figure[]>> = {
  top: [{ paths: FOOT_PATHS.top }],
  medial: [{ paths: FOOT_PATHS.medial }],
  posterior: [{ paths: FOOT_PATHS.posterior }],
  scale: [
    { paths: PAPER_PATHS, scale: 0.88, x: 18, y: 36 },
    { paths: FOOT_PATHS.top, scale: 0.84, x: 24, y: 54 },
  ],
  shoe: [{ paths: PRODUCT_PATHS.custom_shoe, scale: 3.1, x: -1, y: 60 }],
};

interface FigureGroupProps {
  readonly figures: readonly Figure[];
  readonly color: string;
  readonly strokeWidth: number;
}

export function FigureGroup({
  figures,
  color,
  strokeWidth,
}: FigureGroupProps): ReactElement[] {
  return figures.map(({ paths, scale = 1, x = 0, y = 0 }, index) => (
    <LineArt
      key={index}
      paths={paths}
      color={color}
      strokeWidth={strokeWidth / scale}
      transform={`translate(${x} ${y}) scale(${scale})`}
    />
  ));
}

interface GuideCanvasProps extends GuideOrientation {
  readonly children: ReactNode;
}

/** Fills its parent, keeping the viewfinder's shape. */
export function GuideCanvas({
  isMirrored,
  isRotated,
  children,
}: GuideCanvasProps): ReactElement {
  const { width, height } = GUIDE_VIEW_BOX;
  const transform = [
    `translate(${width / 2} ${height / 2})`,
    `rotate(${isRotated ? 180 : 0})`,
    `scale(${isMirrored ? -1 : 1} 1)`,
    `translate(${-width / 2} ${-height / 2})`,
  ].join(" ");
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
    >
      <G transform={transform}>{children}</G>
    </Svg>
  );
}

interface SlotDrawingProps {
  readonly slot: PhotoSlot;
  readonly color?: string;
  /** In units of `GUIDE_VIEW_BOX`. */
  readonly strokeWidth?: number;
}

/** Fills its parent. */
export const SlotDrawing = memo(function SlotDrawing({
  slot,
  color = colors.action,
  strokeWidth = 6,
}: SlotDrawingProps): ReactElement {
  return (
    <GuideCanvas {...getGuideOrientation(slot, "self", false)}>
      <FigureGroup
        figures={GUIDE_FIGURES[SLOT_GUIDES[slot].view]}
        color={color}
        strokeWidth={strokeWidth}
      />
    </GuideCanvas>
  );
});
