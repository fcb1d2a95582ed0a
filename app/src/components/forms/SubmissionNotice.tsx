import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Notice } from "../states/Notice";

interface SubmissionNoticeProps {
  readonly isOffline?: boolean;
  readonly failureMessage: string | undefined;
}

/** Says why a save cannot start or has failed. In a footer it takes a row of its own. */
export function SubmissionNotice({
  isOffline,
  failureMessage,
}: SubmissionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon={WifiOff}
        message={t("offline.needsConnection")}
        style={styles.notice}
      />
    );
  }
  if (failureMessage === undefined) return null;
  return (
    <Notice tone="danger" message={failureMessage} style={styles.notice} />
  );
}

const styles = StyleSheet.create({ notice: { width: "100%" } });
