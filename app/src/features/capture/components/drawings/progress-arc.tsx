import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

interface ProgressArcProps {
  readonly radius: number;
  /** From 0 to 1. */
  readonly fraction: number;
  readonly color: string;
  readonly strokeWidth: number;
}

/** Runs clockwise from the top, around the origin of its `Svg`. */
export function ProgressArc({
  radius,
  fraction,
  color,
  strokeWidth,
}: ProgressArcProps): ReactElement {
  const circumference = 2 * Math.PI * radius;
  return (
    <Circle
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[circumference * fraction, circumference]}
      transform="rotate(-90)"
    />
  );
}
