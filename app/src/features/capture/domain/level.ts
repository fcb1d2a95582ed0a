import type { PhotoSlot } from "@solewright/domain";
import type { Gravity } from "../../../core/device";
import { isTakenFromAbove } from "./guides";

/** Wide enough for a phone that leans against a wall. */
const TOLERANCE_DEGREES = 10;
const FULL_SCALE_DEGREES = 30;

export interface LevelReading {
  readonly isLevel: boolean;
  /** The bubble's position in the unit circle, in screen axes: x right, y down. */
  readonly x: number;
  readonly y: number;
}

/** Compares `gravity` with the pose for `slot`: face up for a view from above, otherwise upright. */
export function readLevel(gravity: Gravity, slot: PhotoSlot): LevelReading {
  const [alignment, pitch] = isTakenFromAbove(slot)
    ? [-gravity.z, gravity.y]
    : [-gravity.y, -gravity.z];
  const tiltDegrees =
    (Math.atan2(Math.hypot(gravity.x, pitch), alignment) * 180) / Math.PI;
  const distance = Math.min(1, tiltDegrees / FULL_SCALE_DEGREES);
  const direction = Math.atan2(pitch, -gravity.x);
  return {
    isLevel: tiltDegrees <= TOLERANCE_DEGREES,
    x: distance * Math.cos(direction),
    y: distance * Math.sin(direction),
  };
}
