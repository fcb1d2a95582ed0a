import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { AppText, IconButton, Row } from "../../../../components";
import { useDevice } from "../../../../core/device";
import type { Vector } from "../../domain/zoom";
import type { ZoomStore } from "../../store/zoom-store";

const ZOOM_STEP = 2;
const PAN_STEP = 80;

const ZOOM_FACTORS_BY_KEY: Partial<Record<string, number>> = {
  "+": ZOOM_STEP,
  "=": ZOOM_STEP,
  "-": 1 / ZOOM_STEP,
};
const DIRECTIONS_BY_KEY: Partial<Record<string, Vector>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

interface ViewerToolbarProps {
  readonly store: ZoomStore;
  readonly hasOtherPhotos: boolean;
  readonly onStep: (indexOffset: number) => void;
}

/** The buttons and keys that do what the gestures do. Arrow keys pan while the photo is zoomed. */
export function ViewerToolbar({
  store,
  hasOtherPhotos,
  onStep,
}: ViewerToolbarProps): ReactElement {
  const { t } = useTranslation("capture");
  const { keyboard } = useDevice();
  const scale = useStore(store, ({ zoom }) => zoom.scale);
  const { zoomBy, panBy } = store.getState();

  const handleKey = useEffectEvent((key: string): boolean => {
    const zoomFactor = ZOOM_FACTORS_BY_KEY[key];
    const direction = DIRECTIONS_BY_KEY[key];
    if (zoomFactor) zoomBy(zoomFactor);
    else if (direction && scale > 1)
      panBy({ x: -direction.x * PAN_STEP, y: -direction.y * PAN_STEP });
    else if (direction) onStep(direction.x);
    return Boolean(zoomFactor ?? direction);
  });

  useEffect(() => keyboard.onShortcut((key) => handleKey(key)), [keyboard]);

  return (
    <Row>
      {hasOtherPhotos && (
        <IconButton
          variant="onDark"
          icon={ChevronLeft}
          label={t("viewer.previous")}
          onPress={() => onStep(-1)}
        />
      )}
      <Row style={styles.zoomControls}>
        <IconButton
          variant="onDark"
          icon={ZoomOut}
          label={t("viewer.zoomOut")}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <AppText
          variant="label"
          color="mutedOnDark"
          isCentered
          style={styles.scale}
        >
          {t("viewer.scale", { percent: Math.round(scale * 100) })}
        </AppText>
        <IconButton
          variant="onDark"
          icon={ZoomIn}
          label={t("viewer.zoomIn")}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Row>
      {hasOtherPhotos && (
        <IconButton
          variant="onDark"
          icon={ChevronRight}
          label={t("viewer.next")}
          onPress={() => onStep(1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  zoomControls: { flex: 1, justifyContent: "center" },
  scale: { minWidth: 40 },
});
