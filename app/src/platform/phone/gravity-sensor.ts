import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { GravitySensorProps } from "../../core/device";

const SAMPLE_INTERVAL_MS = 100;

/** Reanimated reports gravity toward the ground on both platforms, in m/s². */
export function PhoneGravitySensor({ onChange }: GravitySensorProps): null {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, {
    interval: SAMPLE_INTERVAL_MS,
  });

  useAnimatedReaction(
    () => sensor.get(),
    ({ x, y, z }) => {
      const length = Math.hypot(x, y, z);
      // The value stays zero on a device without the sensor.
      if (length === 0) return;
      scheduleOnRN(onChange, { x: x / length, y: y / length, z: z / length });
    },
  );

  return null;
}
