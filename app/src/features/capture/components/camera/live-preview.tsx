import { useIsFocused } from "@react-navigation/native";
import type { PhotoSlot } from "@solewright/domain";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import type { ReactElement, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../../components";
import { useDevice, type CameraHandle } from "../../../../core/device";
import { colors, radii, space } from "../../../../theme/tokens";
import { getGuideOrientation, type Photographer } from "../../domain/guides";
import type { CameraSettings } from "../../hooks/use-camera-settings";
import type { CameraStatus } from "../../hooks/use-camera-status";
import { GuideOverlay } from "../drawings/guide-overlay";
import { LevelBadge, LightBadge, StartingBadge } from "./viewfinder-badges";

interface LivePreviewProps {
  readonly cameraRef: RefObject<CameraHandle | null>;
  readonly slot: PhotoSlot;
  readonly photographer: Photographer;
  readonly status: CameraStatus;
  readonly settings: CameraSettings;
  readonly showsControls: boolean;
  readonly onSettingsChange: (changes: Partial<CameraSettings>) => void;
}

export function LivePreview({
  cameraRef,
  slot,
  photographer,
  status: { capabilities, failure, reportReady, reportFailure },
  settings: { facing, isTorchOn },
  showsControls,
  onSettingsChange,
}: LivePreviewProps): ReactElement | null {
  const { t } = useTranslation("capture");
  const { Preview } = useDevice().camera;
  const isScreenFocused = useIsFocused();
  if (failure || !isScreenFocused) return null;

  const orientation = getGuideOrientation(
    slot,
    photographer,
    capabilities?.isPreviewMirrored ?? false,
  );

  return (
    <>
      <Preview
        ref={cameraRef}
        facing={facing}
        framing={{ slot, isRotated: orientation.isRotated }}
        isTorchOn={isTorchOn}
        onReady={reportReady}
        onFailure={reportFailure}
      />
      <GuideOverlay slot={slot} {...orientation} />
      {!capabilities && <StartingBadge />}
      {capabilities && showsControls && (
        <>
          <LightBadge cameraRef={cameraRef} />
          <LevelBadge slot={slot} />
          <View style={styles.buttons}>
            {capabilities.canSwitchFacing && (
              <IconButton
                variant="onDark"
                icon={SwitchCamera}
                label={t("camera.switchFacing")}
                onPress={() =>
                  onSettingsChange({
                    facing: facing === "back" ? "front" : "back",
                  })
                }
                style={styles.button}
              />
            )}
            {capabilities.hasTorch && (
              <IconButton
                variant="onDark"
                role="switch"
                aria-checked={isTorchOn}
                icon={isTorchOn ? Flashlight : FlashlightOff}
                label={t("camera.torch")}
                onPress={() => onSettingsChange({ isTorchOn: !isTorchOn })}
                style={[styles.button, isTorchOn && styles.activeButton]}
              />
            )}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    gap: space.sm,
    position: "absolute",
    right: space.sm,
    top: space.sm,
  },
  button: { backgroundColor: colors.scrim, borderRadius: radii.round },
  activeButton: { backgroundColor: colors.action },
});
