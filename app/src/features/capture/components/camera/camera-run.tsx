import Info from "lucide-react-native/icons/info";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../../components";
import type { CameraHandle } from "../../../../core/device";
import { isHandsFree, type Photographer } from "../../domain/guides";
import { useCameraSettings } from "../../hooks/use-camera-settings";
import { useCameraStatus } from "../../hooks/use-camera-status";
import { useCountdown } from "../../hooks/use-countdown";
import { useRun, type RunProps } from "../../hooks/use-run";
import { DarkPage } from "../dark-page";
import { CameraHelpSheet } from "./camera-help-sheet";
import { CameraLayout } from "./camera-layout";
import { FailurePanel } from "./failure-panel";
import { LivePreview } from "./live-preview";
import { PhotographerSwitch } from "./photographer-switch";
import { ReviewControls, ReviewedPhoto } from "./shot-review";
import { ShutterControls } from "./shutter-controls";
import { SlotHint } from "./slot-hint";
import { SlotStrip } from "./slot-strip";
import { CountdownDigits, ShutterFlash } from "./viewfinder-feedback";

interface CameraRunProps extends RunProps {
  /** Whose feet these are. */
  readonly subjectName?: string;
  readonly initialPhotographer?: Photographer;
  readonly onPhotographerChange?: (photographer: Photographer) => void;
  readonly onClose: () => void;
}

/** A whole screen that takes a photo for each of `slots` that has none. */
export function CameraRun({
  subjectName,
  initialPhotographer = "helper",
  onPhotographerChange,
  onClose,
  ...runProps
}: CameraRunProps): ReactElement {
  const { t } = useTranslation("capture");
  const { slots, photos, preparingSlots } = runProps;
  const run = useRun(runProps);
  const slot = run.currentSlot;
  const [photographer, setPhotographer] = useState(initialPhotographer);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [settings, changeSettings] = useCameraSettings(
    isHandsFree(slot, photographer),
  );
  const status = useCameraStatus(settings.facing);
  const cameraRef = useRef<CameraHandle>(null);

  function takePhoto(): void {
    if (cameraRef.current) run.takePhoto(cameraRef.current, settings.isTimerOn);
  }
  const countdown = useCountdown(takePhoto);
  const isCountingDown = countdown.secondsLeft !== null;

  function changePhotographer(chosenPhotographer: Photographer): void {
    countdown.cancel();
    setPhotographer(chosenPhotographer);
    onPhotographerChange?.(chosenPhotographer);
  }

  function openHelp(): void {
    countdown.cancel();
    setIsHelpOpen(true);
  }

  const position = t("position", {
    number: slots.indexOf(slot) + 1,
    total: slots.length,
  });
  const strip = slots.length > 1 && (
    <SlotStrip
      slots={slots}
      photos={photos}
      preparingSlots={preparingSlots}
      run={run}
      disabled={isCountingDown}
    />
  );
  // A countdown that began now could run on under the review and fill the next slot.
  const blocksTimer = settings.isTimerOn && run.isBusy;
  const liveControls = (
    <ShutterControls
      isReady={status.capabilities !== null && !blocksTimer}
      isTimerOn={settings.isTimerOn}
      countdown={countdown}
      onTakePhoto={takePhoto}
      onOpenGallery={() => void run.pickPhoto("gallery")}
      onTimerChange={(isTimerOn) => changeSettings({ isTimerOn })}
    />
  );

  return (
    <DarkPage
      title={t(`slotTitle.${slot}`)}
      subtitleParts={[subjectName, slots.length > 1 && position]}
      closeLabel={t("camera.close")}
      onClose={onClose}
      headerAction={
        <IconButton
          variant="onDark"
          icon={Info}
          label={t("help.open")}
          onPress={openHelp}
        />
      }
    >
      {status.failure && !run.review ? (
        <FailurePanel
          failure={status.failure}
          run={run}
          onRestart={status.restart}
          strip={strip}
        />
      ) : (
        <CameraLayout
          hint={
            <SlotHint
              slot={slot}
              photographer={photographer}
              isCountingDown={isCountingDown}
            />
          }
          strip={strip}
          modeSwitch={
            <PhotographerSwitch
              value={photographer}
              onChange={changePhotographer}
            />
          }
          controls={liveControls}
          review={run.review && <ReviewControls slot={slot} {...run.review} />}
        >
          <LivePreview
            cameraRef={cameraRef}
            slot={slot}
            photographer={photographer}
            status={status}
            settings={settings}
            showsControls={!run.review && !isCountingDown}
            onSettingsChange={changeSettings}
          />
          <CountdownDigits secondsLeft={countdown.secondsLeft} />
          <ShutterFlash isBusy={run.isBusy && !run.review} />
          {run.review && <ReviewedPhoto path={run.review.path} />}
        </CameraLayout>
      )}
      {isHelpOpen && (
        <CameraHelpSheet
          slot={slot}
          photographer={photographer}
          onPhotographerChange={changePhotographer}
          onClose={() => setIsHelpOpen(false)}
        />
      )}
    </DarkPage>
  );
}
