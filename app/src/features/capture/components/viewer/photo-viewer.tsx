import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Overlay } from "../../../../components";
import { metrics, space } from "../../../../theme/tokens";
import { createZoomStore } from "../../store/zoom-store";
import { DarkPage } from "../dark-page";
import { RoundAction } from "../round-action";
import { ViewerToolbar } from "./viewer-toolbar";
import { ZoomablePhoto, type ViewerPhoto } from "./zoomable-photo";

export interface ViewerAction {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
}

interface PhotoViewerProps<Photo extends ViewerPhoto> {
  readonly photos: readonly Photo[];
  readonly initialId: string;
  readonly getActions?: (photo: Photo) => readonly ViewerAction[];
  readonly onClose: () => void;
  /** A sheet that an action has opened. iOS shows a second modal only inside the first. */
  readonly sheet?: ReactNode;
}

/** A full-screen viewer. It is open while mounted. */
export function PhotoViewer<Photo extends ViewerPhoto>({
  photos,
  initialId,
  getActions,
  onClose,
  sheet,
}: PhotoViewerProps<Photo>): ReactElement | null {
  const { t } = useTranslation("capture");
  const [currentId, setCurrentId] = useState(initialId);
  const [zoomStore] = useState(createZoomStore);
  if (photos.length === 0) return null;

  // The current photo can be deleted by someone else while it is shown.
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === currentId),
  );
  const photo = photos[index];
  const hasOtherPhotos = photos.length > 1;

  function stepBy(indexOffset: number): void {
    setCurrentId(
      photos[(index + indexOffset + photos.length) % photos.length].id,
    );
    zoomStore.getState().resetZoom();
  }

  return (
    <Overlay label={t("viewer.label")} onClose={onClose}>
      <DarkPage
        title={photo.label}
        subtitleParts={[
          photo.caption,
          hasOtherPhotos &&
            t("position", { number: index + 1, total: photos.length }),
        ]}
        closeLabel={t("viewer.close")}
        onClose={onClose}
      >
        <ZoomablePhoto photo={photo} store={zoomStore} onSwipe={stepBy} />
        <View style={styles.footer}>
          <ViewerToolbar
            store={zoomStore}
            hasOtherPhotos={hasOtherPhotos}
            handlesKeys={!sheet}
            onStep={stepBy}
          />
          {getActions && (
            <View style={styles.actions}>
              {getActions(photo).map((action) => (
                <RoundAction key={action.label} {...action} />
              ))}
            </View>
          )}
        </View>
      </DarkPage>
      {sheet}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: "center",
    gap: space.lg,
    maxWidth: metrics.dialogWidth,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    width: "100%",
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.xs,
    justifyContent: "space-around",
    marginHorizontal: -space.sm,
  },
});
