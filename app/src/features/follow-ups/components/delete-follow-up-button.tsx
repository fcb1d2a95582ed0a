import {
  FOLLOW_UP_DELETE_WINDOW_MS,
  getDeleteTimeLeftMs,
  type Timestamp,
} from "@solewright/domain";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TextButton } from "../../../components";

interface DeleteFollowUpButtonProps {
  readonly createdAt: Timestamp;
  readonly onPress: () => void;
}

/** Disappears when the delete window closes on the device's clock. The server's clock is authoritative. */
export function DeleteFollowUpButton({
  createdAt,
  onPress,
}: DeleteFollowUpButtonProps): ReactElement | null {
  const { t } = useTranslation(["followUps", "common"]);
  const [timeLeftMs, setTimeLeftMs] = useState(() =>
    Math.min(
      getDeleteTimeLeftMs({ createdAt }, new Date()),
      FOLLOW_UP_DELETE_WINDOW_MS,
    ),
  );

  useEffect(() => {
    if (timeLeftMs === 0) return;
    const timer = setTimeout(() => setTimeLeftMs(0), timeLeftMs);
    return () => clearTimeout(timer);
  }, [timeLeftMs]);

  if (timeLeftMs === 0) return null;
  return (
    <TextButton
      label={t("common:delete")}
      aria-label={t("delete.actionLabel")}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-start" } });
