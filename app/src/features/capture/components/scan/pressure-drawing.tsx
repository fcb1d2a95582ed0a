import type { ReactElement } from "react";
import Svg, { Ellipse, G, Path } from "react-native-svg";
import { PRODUCT_PATHS } from "../../../../components";
import { colors } from "../../../../theme/tokens";

/** Heel, ball and big toe, in the coordinates of the insole drawing. */
const CONTACT_AREAS = [
  { cx: 47.5, cy: 77, rx: 9, ry: 10.5 },
  { cx: 48.5, cy: 33, rx: 14, ry: 11 },
  { cx: 54, cy: 14.5, rx: 5, ry: 5.5 },
];

const CONTOURS = [
  { scale: 1, fill: colors.cardOutline },
  { scale: 0.68, fill: colors.guide },
  { scale: 0.34, fill: colors.action },
];

function renderSole(transform: string): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d={PRODUCT_PATHS.insole.outline}
        fill={colors.card}
        stroke={colors.action}
        strokeWidth={1.2}
      />
      <Ellipse
        cx={42}
        cy={54}
        rx={4.5}
        ry={19}
        fill={colors.cardOutline}
        transform="rotate(-5 42 54)"
      />
      {CONTOURS.flatMap(({ scale, fill }) =>
        CONTACT_AREAS.map(({ cx, cy, rx, ry }) => (
          <Ellipse
            key={`${scale}/${cy}`}
            cx={cx}
            cy={cy}
            rx={rx * scale}
            ry={ry * scale}
            fill={fill}
          />
        )),
      )}
    </G>
  );
}

export function PressureDrawing(): ReactElement {
  return (
    <Svg aria-hidden width={160} height={144} viewBox="-53 0 106 96">
      {renderSole("rotate(-5 0 96) translate(-68 0)")}
      {renderSole("scale(-1 1) rotate(-5 0 96) translate(-68 0)")}
    </Svg>
  );
}
