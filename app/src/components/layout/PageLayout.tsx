import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDevice } from "../../core/device";
import { colors, space } from "../../theme/tokens";
import { OfflineBanner } from "../states/OfflineBanner";
import { layoutStyles } from "./layout-styles";
import { Row } from "./Row";

interface PageLayoutProps {
  /** Pinned under the status bar. */
  readonly header?: ReactNode;
  /** A wrapping row of actions, pinned above the keyboard and the gesture area. */
  readonly footer?: ReactNode;
  /** Replaces the default text of the offline banner. */
  readonly offlineMessage?: string;
  /** Lets the header and footer span a wide screen. */
  readonly isFullWidth?: boolean;
  /** Fills the rest of the screen: usually a `ScrollBody` or a list. */
  readonly children: ReactNode;
}

export function PageLayout({
  header,
  footer,
  offlineMessage,
  isFullWidth,
  children,
}: PageLayoutProps): ReactElement {
  const { AvoidingView } = useDevice().keyboard;
  const insets = useSafeAreaInsets();
  const columnStyle = !isFullWidth && layoutStyles.readableColumn;

  return (
    <AvoidingView
      style={[
        styles.page,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={[styles.headerContent, columnStyle]}>{header}</View>
      </View>
      <OfflineBanner message={offlineMessage} />
      <View style={layoutStyles.fill}>{children}</View>
      <View
        style={[
          footer ? styles.footer : null,
          { paddingBottom: insets.bottom },
        ]}
      >
        {footer && (
          <Row wraps gap="md" style={[styles.footerContent, columnStyle]}>
            {footer}
          </Row>
        )}
      </View>
    </AvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page, flex: 1 },
  header: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.cardOutline,
  },
  headerContent: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  footer: {
    backgroundColor: colors.card,
    borderColor: colors.cardOutline,
    borderTopWidth: 1,
  },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
