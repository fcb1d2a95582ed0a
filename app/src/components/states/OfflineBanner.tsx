import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useIsOnline } from "../../core/connectivity/use-is-online";
import { colors, space } from "../../theme/tokens";
import { AppText } from "../display/AppText";
import { Row } from "../layout/Row";

export function OfflineBanner({
  message,
}: {
  readonly message?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <WifiOff size={16} color={colors.warning} />
      <AppText variant="label" color="warning" style={styles.message}>
        {message ?? t("offline.lastKnown")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.warningTint,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  message: { flexShrink: 1 },
});
