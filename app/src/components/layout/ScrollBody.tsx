import { useImperativeHandle, useRef, type ReactElement } from "react";
import { Platform, StyleSheet, type ScrollView } from "react-native";
import { useDevice, type FormScrollViewProps } from "../../core/device";
import { space } from "../../theme/tokens";
import { layoutStyles } from "./layout-styles";
import { ScrollRefContext } from "./scroll-context";

interface ScrollBodyProps extends FormScrollViewProps {
  readonly isFullWidth?: boolean;
}

/** Scrolling content with the standard gutter, at a readable width. */
export function ScrollBody({
  ref,
  isFullWidth,
  contentContainerStyle,
  ...props
}: ScrollBodyProps): ReactElement {
  const { FormScrollView } = useDevice().keyboard;
  const scrollRef = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scrollRef.current!, []);

  return (
    <ScrollRefContext value={scrollRef}>
      <FormScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        // iOS number pads have no key that closes them.
        keyboardDismissMode={Platform.OS === "ios" ? "on-drag" : "none"}
        {...props}
        contentContainerStyle={[
          styles.content,
          !isFullWidth && layoutStyles.readableColumn,
          contentContainerStyle,
        ]}
      />
    </ScrollRefContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
