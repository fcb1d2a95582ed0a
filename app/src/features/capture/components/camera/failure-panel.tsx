import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Images from "lucide-react-native/icons/images";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Settings from "lucide-react-native/icons/settings";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  layoutStyles,
  Sheet,
  showFailure,
  TextButton,
} from "../../../../components";
import { useDevice, type CameraFailure } from "../../../../core/device";
import { colors, radii, space } from "../../../../theme/tokens";
import type { Run } from "../../hooks/use-run";
import { NumberedSteps } from "./numbered-steps";

/** Opens the system settings, or explains the browser's, which a page cannot open. */
function SettingsButton({
  onRestart,
}: {
  readonly onRestart: () => void;
}): ReactElement {
  const { t } = useTranslation("capture");
  const { openSettings } = useDevice().camera;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress(): void {
    if (openSettings) openSettings().catch(showFailure);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        variant="outlinedOnDark"
        icon={Settings}
        label={t("failure.openSettings")}
        onPress={handlePress}
      />
      {isSheetOpen && (
        <Sheet
          title={t("browserSettings.title")}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              label={t("failure.restart")}
              onPress={onRestart}
              style={layoutStyles.grow}
            />
          }
        >
          <NumberedSteps
            steps={t("browserSettings.steps", { returnObjects: true })}
          />
        </Sheet>
      )}
    </>
  );
}

interface FailurePanelProps {
  readonly failure: CameraFailure;
  readonly run: Run;
  readonly strip: ReactNode;
  readonly onRestart: () => void;
}

export function FailurePanel({
  failure,
  run,
  strip,
  onRestart,
}: FailurePanelProps): ReactElement {
  const { t } = useTranslation("capture");
  const { openSettings } = useDevice().camera;
  // A phone's system camera needs the same permission. A browser's needs none.
  const canUseSystemCamera = failure !== "denied" || openSettings === null;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {strip}
      <View role="alert" style={styles.message}>
        <View style={styles.icon}>
          <CameraOff size={28} color={colors.guide} />
        </View>
        <AppText variant="figure" color="onDark" headingLevel={2} isCentered>
          {t(`failure.${failure}.title`)}
        </AppText>
        <AppText color="mutedOnDark" isCentered>
          {t(`failure.${failure}.message`)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          variant="filledOnDark"
          icon={Images}
          label={t("chooseFromGallery")}
          isBusy={run.isBusy}
          onPress={() => void run.pickPhoto("gallery")}
        />
        {failure === "denied" ? (
          <SettingsButton onRestart={onRestart} />
        ) : (
          <Button
            variant="outlinedOnDark"
            icon={RefreshCw}
            label={t("failure.restart")}
            onPress={onRestart}
          />
        )}
        {canUseSystemCamera && (
          <TextButton
            color="guide"
            icon={Camera}
            label={t("failure.systemCamera")}
            disabled={run.isBusy}
            onPress={() => void run.pickPhoto("camera")}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    flexGrow: 1,
    gap: space.md,
    maxWidth: 440,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    width: "100%",
  },
  message: {
    alignItems: "center",
    flexGrow: 1,
    gap: space.sm,
    justifyContent: "center",
  },
  icon: {
    backgroundColor: colors.fillOnDark,
    borderRadius: radii.card,
    padding: 14,
  },
  actions: { gap: space.sm },
});
