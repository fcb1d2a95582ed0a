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

const ACTIONS_PER_GROUP = 3;

/** With large text, the second group wraps as a whole. */
function ActionBar({
  actions,
}: {
  readonly actions: readonly ViewerAction[];
}): ReactElement {
  const renderGroup = (group: readonly ViewerAction[]): ReactNode =>
    group.length > 0 && (
      <View style={styles.actionGroup}>
        {group.map((action) => (
          <RoundAction key={action.label} {...action} style={styles.action} />
        ))}
      </View>
    );
  return (
    <View style={styles.actionBar}>
      {renderGroup(actions.slice(0, ACTIONS_PER_GROUP))}
      {renderGroup(actions.slice(ACTIONS_PER_GROUP))}
    </View>
  );
}

interface PhotoViewerProps<Photo extends ViewerPhoto> {
  readonly photos: readonly Photo[];
  readonly initialId: string;
  readonly getActions?: (photo: Photo) => readonly ViewerAction[];
  readonly onClose: () => void;
  /** Replaces the controls while an action asks a question about the current photo. */
  readonly panel?: ReactNode;
}

/** A full-screen viewer. It is open while mounted. */
export function PhotoViewer<Photo extends ViewerPhoto>({
  photos,
  initialId,
  getActions,
  onClose,
  panel,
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
    if (panel) return;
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
          {panel || (
            <>
              <ViewerToolbar
                store={zoomStore}
                hasOtherPhotos={hasOtherPhotos}
                onStep={stepBy}
              />
              {getActions && <ActionBar actions={getActions(photo)} />}
            </>
          )}
        </View>
      </DarkPage>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: "center",
    gap: space.lg,
    maxHeight: "60%",
    maxWidth: metrics.dialogWidth,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    width: "100%",
  },
  actionBar: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -space.md,
    rowGap: space.xs,
  },
  actionGroup: {
    flexDirection: "row",
    flexGrow: 1,
    justifyContent: "space-around",
  },
  action: { minWidth: 51 },
});
