import { useEffect, useState, type ReactElement } from "react";
import {
  AccessibilityInfo,
  Animated,
  Easing,
  type ViewProps,
} from "react-native";
import { motion } from "../../theme/tokens";

const START_OFFSET = 16;

/** Slides its content up into place on mount, unless the user prefers reduced motion. */
export function Entrance({ style, ...props }: ViewProps): ReactElement {
  const [translateY] = useState(() => new Animated.Value(START_OFFSET));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      Animated.timing(translateY, {
        toValue: 0,
        duration: isReduced ? 0 : motion.durationMs,
        easing: Easing.out((progress) => Easing.cubic(progress)),
        useNativeDriver: motion.useNativeDriver,
      }).start();
    });
  }, [translateY]);

  return (
    <Animated.View
      {...props}
      style={[style, { transform: [{ translateY }] }]}
    />
  );
}
