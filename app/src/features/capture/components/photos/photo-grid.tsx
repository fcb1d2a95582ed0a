import { OPTIONAL_SLOTS, PHOTO_SLOTS } from "@solewright/domain";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { AppText, Button, layoutStyles, Row } from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { useFilledKinds } from "../../../../core/drafts";
import { metrics, space } from "../../../../theme/tokens";
import {
  useDraftPhotos,
  type DraftPhotos,
  type DraftPhotosProps,
} from "../../hooks/use-draft-photos";
import { DropTarget } from "../drop-target";
import { PreparationTips } from "../preparation-tips";
import { DraftPhotoViewer } from "./draft-photo-viewer";
import { GuidedSlotsCard } from "./guided-slots-card";
import { OptionalSlotCard } from "./optional-slot-card";
import { PhotoNotices } from "./photo-notices";

function GridContent({
  photos,
}: {
  readonly photos: DraftPhotos;
}): ReactElement {
  const { t } = useTranslation("capture");
  const filledKinds = useFilledKinds(photos.draftId);
  const isWide = useWindowDimensions().width >= metrics.formWidth;
  const { hasSeenCameraHelp } = useStore(useSession().preferencesStore);

  const emptySlots = PHOTO_SLOTS.filter((slot) => !filledKinds.includes(slot));
  const tips = !hasSeenCameraHelp && filledKinds.length === 0 && (
    <PreparationTips />
  );

  return (
    <DropTarget onDrop={(files) => void photos.fillSlots(emptySlots, files)}>
      <View style={[styles.content, isWide && styles.wideContent]}>
        {!isWide && tips}
        <View style={isWide && styles.gridColumn}>
          <GuidedSlotsCard photos={photos} />
        </View>
        <View style={[styles.content, isWide && layoutStyles.fill]}>
          {isWide && tips}
          <PhotoNotices photos={photos} />
          <Row wraps style={styles.optionalSlots}>
            {OPTIONAL_SLOTS.map((slot) => (
              <OptionalSlotCard key={slot} {...photos.getTileProps(slot)} />
            ))}
          </Row>
          {emptySlots.length > 0 && (
            <Button
              variant="outlined"
              isCompact
              icon={Images}
              label={t("chooseFromGallery")}
              onPress={() => void photos.fillFromGallery(emptySlots)}
            />
          )}
          {emptySlots.length > 1 && (
            <AppText variant="secondary" color="muted" isCentered>
              {t("grid.galleryHint")}
            </AppText>
          )}
        </View>
      </View>
    </DropTarget>
  );
}

/** The body of the Photos step. */
export function PhotoGrid(props: DraftPhotosProps): ReactElement {
  const photos = useDraftPhotos(props);
  return (
    <>
      <GridContent photos={photos} />
      {photos.viewedSlot && (
        <DraftPhotoViewer photos={photos} initialSlot={photos.viewedSlot} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  wideContent: { alignItems: "flex-start", flexDirection: "row" },
  gridColumn: { width: "58%" },
  optionalSlots: { alignItems: "stretch", gap: 10 },
});
