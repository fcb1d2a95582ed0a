import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../../components";
import { metrics, space } from "../../../../theme/tokens";

const BODY_LINE_HEIGHT = 22;

/** A row adds up to just under 100%, because a rounding error would wrap its last cell. */
export function getCellWidth(columnCount: number): `${number}%` {
  return `${99.9 / columnCount}%`;
}

interface ScaledWidthViewProps {
  readonly children: (scaledWidth: number) => ReactNode;
}

/**
 * Passes its width divided by the text scale, so that large text gets the layout of
 * a narrower screen. The scale is measured, because browsers report no `fontScale`.
 */
export function ScaledWidthView({
  children,
}: ScaledWidthViewProps): ReactElement {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(
    Math.min(window.width - 2 * space.lg, metrics.wideBreakpoint),
  );
  const [textScale, setTextScale] = useState(window.fontScale);

  return (
    <View
      style={styles.container}
      // A screen under another one reports a size of 0 in browsers.
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(layout.width || width)
      }
    >
      <AppText
        aria-hidden
        style={styles.probe}
        onLayout={({ nativeEvent: { layout } }) =>
          setTextScale(layout.height / BODY_LINE_HEIGHT || textScale)
        }
      >
        {"\u00a0"}
      </AppText>
      {children(width / Math.max(1, textScale))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.md },
  probe: { position: "absolute" },
});
