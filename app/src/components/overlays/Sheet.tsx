import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDevice } from "../../core/device";
import { colors, metrics, radii, space } from "../../theme/tokens";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";
import { Entrance } from "../layout/Entrance";
import { layoutStyles } from "../layout/layout-styles";
import { Row } from "../layout/Row";
import { ScrollBody } from "../layout/ScrollBody";
import { useIsWide } from "../layout/use-is-wide";
import { Overlay } from "./Overlay";
import { useDiscardGuard } from "./use-discard-guard";

interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  /** Asks before closing. */
  readonly hasUnsavedChanges?: boolean;
  /** For a list that scrolls itself. The sheet then has a fixed height. */
  readonly hasOwnScrolling?: boolean;
  /** A wrapping row of actions. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  hasOwnScrolling,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { AvoidingView } = useDevice().keyboard;
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  return (
    <AvoidingView style={styles.scrim}>
      <View
        style={[
          styles.container,
          isWide && [styles.centered, { marginBottom: insets.bottom }],
          { paddingTop: insets.top + space.lg },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Entrance
          style={[
            styles.panel,
            isWide ? styles.dialog : { paddingBottom: insets.bottom },
            hasOwnScrolling && styles.fixedHeight,
          ]}
        >
          <Row style={styles.header}>
            <AppText
              variant="figure"
              headingLevel={2}
              style={layoutStyles.fill}
            >
              {title}
            </AppText>
            <IconButton icon={X} label={t("close")} onPress={onClose} />
          </Row>
          {hasOwnScrolling ? (
            children
          ) : (
            <ScrollBody
              alwaysBounceVertical={false}
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollBody>
          )}
          {footer && (
            <Row wraps gap="md" style={styles.footer}>
              {footer}
            </Row>
          )}
        </Entrance>
      </View>
    </AvoidingView>
  );
}

/** A bottom sheet on phones and a dialog on wide screens. It is open while mounted. */
export function Sheet(props: SheetProps): ReactElement {
  const requestClose = useDiscardGuard(
    props.hasUnsavedChanges ?? false,
    props.onClose,
  );

  return (
    <Overlay label={props.title} onClose={requestClose}>
      <SheetPanel {...props} onClose={requestClose} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, flex: 1, overflow: "hidden" },
  container: { alignItems: "center", flex: 1, justifyContent: "flex-end" },
  centered: { justifyContent: "center", paddingBottom: space.lg },
  panel: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: metrics.formWidth,
    overflow: "hidden",
    width: "100%",
  },
  dialog: {
    borderRadius: radii.sheet,
    maxWidth: metrics.dialogWidth,
    padding: space.sm,
  },
  fixedHeight: { height: 640 },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
  },
  body: { paddingTop: space.sm },
  footer: {
    borderColor: colors.cardOutline,
    borderTopWidth: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
