import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { colors, radii, space } from "../../theme/tokens";
import { Button } from "../controls/Button";
import { AppText } from "../display/AppText";
import { Entrance } from "../layout/Entrance";
import { layoutStyles } from "../layout/layout-styles";
import { Row } from "../layout/Row";
import { useAnnouncement } from "../states/use-announcement";
import type { PendingConfirmation } from "./feedback-state";

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: PendingConfirmation): ReactElement {
  const { t } = useTranslation();
  // iOS can strand a modal that is dismissed together with the modal beneath it.
  const isInline = Platform.OS === "ios";
  useAnnouncement(isInline ? title : undefined);
  useEffect(() => Keyboard.dismiss(), []);

  const dialog = (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={() => resolve(false)}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Entrance style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText variant="figure" headingLevel={2}>
            {title}
          </AppText>
          <AppText color="muted">{message}</AppText>
          <Row wraps gap="md" style={styles.actions}>
            <Button
              variant="outlined"
              label={cancelLabel ?? t("cancel")}
              onPress={() => resolve(false)}
              style={layoutStyles.grow}
            />
            <Button
              variant={isDestructive ? "filledDanger" : "filled"}
              label={confirmLabel}
              onPress={() => resolve(true)}
              style={layoutStyles.grow}
            />
          </Row>
        </ScrollView>
      </Entrance>
    </View>
  );

  if (isInline) return dialog;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => resolve(false)}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: "center",
    backgroundColor: colors.scrim,
    justifyContent: "center",
    padding: space.lg,
  },
  dialog: {
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
    maxHeight: "85%",
    maxWidth: 400,
    width: "100%",
  },
  content: { gap: space.sm, padding: space.xl },
  actions: { marginTop: space.md },
});
