import { useIsFocused } from "@react-navigation/native";
import Send from "lucide-react-native/icons/send";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  layoutStyles,
  Row,
  TextButton,
} from "../../../components";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
import { useUploadSummary, type UploadSummary } from "../../../core/drafts";
import { colors, radii, space } from "../../../theme/tokens";
import type { OrderSubmit } from "../hooks/use-order-submit";
import { useStep } from "../hooks/use-step";

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Submit appears where Next or Done was, so the second tap of a double tap would place an unreviewed order. */
function useIsWithinDoubleTap(): boolean {
  const isFocused = useIsFocused();
  const [isWithinDoubleTap, setIsWithinDoubleTap] = useState(true);
  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(
      () => setIsWithinDoubleTap(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => {
      clearTimeout(timer);
      setIsWithinDoubleTap(true);
    };
  }, [isFocused]);
  return isWithinDoubleTap;
}

function UploadProgress({
  doneCount,
  fileCount,
  failedCount,
  onCancel,
}: UploadSummary & { readonly onCancel: () => void }): ReactElement {
  const { t } = useTranslation(["ordering", "common"]);
  const label = t("submit.uploadProgress", { doneCount, fileCount });
  return (
    <View style={styles.progress}>
      <Row gap="md">
        <AppText
          variant="bodyStrong"
          aria-live="polite"
          style={layoutStyles.fill}
        >
          {label}
        </AppText>
        <TextButton label={t("common:cancel")} onPress={onCancel} />
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={fileCount}
        aria-valuenow={doneCount}
        style={styles.track}
      >
        <View
          style={[styles.bar, { width: `${(100 * doneCount) / fileCount}%` }]}
        />
      </View>
      <AppText variant="secondary" color="muted">
        {t(failedCount > 0 ? "submit.retrying" : "submit.waiting")}
      </AppText>
    </View>
  );
}

export function SubmitFooter({
  isSubmitting,
  submitOrder,
  cancelSubmit,
}: OrderSubmit): ReactElement {
  const { t } = useTranslation("ordering");
  const uploads = useUploadSummary(useStep().draft.id);
  const isOnline = useIsOnline();
  const isWithinDoubleTap = useIsWithinDoubleTap();
  const isWaiting = isSubmitting && uploads.doneCount < uploads.fileCount;

  return (
    <>
      {isWaiting && <UploadProgress {...uploads} onCancel={cancelSubmit} />}
      <Button
        icon={Send}
        label={t(isSubmitting ? "submit.busy" : "submit.action")}
        isBusy={isSubmitting}
        disabled={!isOnline}
        onPress={submitOrder}
        style={[layoutStyles.grow, isWithinDoubleTap && styles.inert]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs, marginTop: -space.sm, width: "100%" },
  track: {
    backgroundColor: colors.cardOutline,
    borderRadius: radii.round,
    overflow: "hidden",
  },
  inert: { pointerEvents: "none" },
  bar: { backgroundColor: colors.progress, height: 6 },
});
