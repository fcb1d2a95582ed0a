import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { metrics, radii, space } from "../../theme/tokens";
import { Entrance } from "../layout/Entrance";
import { Notice } from "../states/Notice";
import { dismissSnackbar, type SnackbarMessage } from "./feedback-state";

const DURATIONS_MS = { success: 3500, danger: 10_000 };

export function Snackbar({
  message,
}: {
  readonly message: SnackbarMessage;
}): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { text, tone, onRetry } = message;

  useEffect(() => {
    const timer = setTimeout(dismissSnackbar, DURATIONS_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message]);

  function handleAction(): void {
    dismissSnackbar();
    onRetry?.();
  }

  const action =
    tone === "danger"
      ? { label: onRetry ? t("retry") : t("close"), onPress: handleAction }
      : undefined;
  return (
    <View
      style={[
        styles.container,
        action ? styles.interactive : styles.passive,
        { top: insets.top },
      ]}
    >
      <Entrance style={styles.snackbar}>
        <Notice tone={tone} message={text} action={action} />
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    left: 0,
    padding: space.sm,
    position: "absolute",
    right: 0,
  },
  interactive: { pointerEvents: "box-none" },
  passive: { pointerEvents: "none" },
  snackbar: {
    borderRadius: radii.button,
    boxShadow: "0 4px 16px rgba(10, 32, 41, 0.25)",
    maxWidth: metrics.dialogWidth,
    width: "100%",
  },
});
