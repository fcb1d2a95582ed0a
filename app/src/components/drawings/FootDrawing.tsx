import type { ReactElement } from "react";
import Svg, { G, Path } from "react-native-svg";
import { colors } from "../../theme/tokens";
import {
  FOOT_PATHS,
  GUIDE_VIEW_BOX,
  type FootView,
  type GuidePaths,
} from "./foot-paths";

const DETAIL_STROKE_RATIO = 0.6;

interface LineArtProps {
  readonly paths: GuidePaths;
  readonly color: string;
  readonly strokeWidth: number;
  readonly transform?: string;
}

/** The strokes of a drawing, for use inside an `Svg`. */
export function LineArt({
  paths,
  color,
  strokeWidth,
  transform,
}: LineArtProps): ReactElement {
  const detailWidth = strokeWidth * DETAIL_STROKE_RATIO;
  return (
    <G
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
      transform={transform}
    >
      <Path d={paths.outline} strokeWidth={strokeWidth} />
      <Path d={paths.detail} strokeWidth={detailWidth} />
      {paths.floor !== undefined && (
        <Path d={paths.floor} strokeWidth={detailWidth} strokeDasharray="2 7" />
      )}
    </G>
  );
}

interface FootDrawingProps {
  readonly view: FootView;
  readonly side?: "left" | "right";
  readonly color?: string;
  /** In units of `GUIDE_VIEW_BOX`. */
  readonly strokeWidth?: number;
}

/** Fills its parent, keeping a 3:4 shape. */
export function FootDrawing({
  view,
  side = "left",
  color = colors.action,
  strokeWidth = 2.5,
}: FootDrawingProps): ReactElement {
  const { width, height } = GUIDE_VIEW_BOX;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
    >
      <LineArt
        paths={FOOT_PATHS[view]}
        color={color}
        strokeWidth={strokeWidth}
        transform={
          side === "right" ? `translate(${width} 0) scale(-1 1)` : undefined
        }
      />
    </Svg>
  );
}
