import { useEffect, useEffectEvent } from "react";
import type { GravitySensorProps } from "../../../core/device";

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Uses orientation angles, because Safari and Chrome give `devicemotion` opposite signs. */
export function OrientationSensor({ onChange }: GravitySensorProps): null {
  const reportGravity = useEffectEvent(onChange);

  useEffect(() => {
    function handleOrientation({ beta, gamma }: DeviceOrientationEvent): void {
      // A device without the sensor sends one event with null angles.
      if (beta === null || gamma === null) return;
      const pitch = beta * RADIANS_PER_DEGREE;
      const roll = gamma * RADIANS_PER_DEGREE;
      reportGravity({
        x: Math.cos(pitch) * Math.sin(roll),
        y: -Math.sin(pitch),
        z: -Math.cos(pitch) * Math.cos(roll),
      });
    }
    window.addEventListener("deviceorientation", handleOrientation);
    return () =>
      window.removeEventListener("deviceorientation", handleOrientation);
  }, []);

  return null;
}
