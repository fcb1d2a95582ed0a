import { LIMITS } from "@solewright/domain";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  layoutStyles,
  Row,
  StoredImage,
  Touchable,
} from "../../../components";
import { colors, metrics, radii, space } from "../../../theme/tokens";
import type { StagedPhotos } from "../hooks/use-staged-photos";

interface StagedPhotosFieldProps {
  readonly staging: StagedPhotos;
  /** The order's remaining file capacity, before the staged photos. */
  readonly remainingFileCount: number;
  readonly showsRemainingCount: boolean;
}

function StagedPhotoTiles({
  photos,
  preparingIds,
  removePhoto,
}: StagedPhotos): ReactElement {
  const { t } = useTranslation("followUps");
  return (
    <Row wraps>
      {photos.map((photo, index) =>
        preparingIds.includes(photo.id) ? (
          <View key={photo.id} style={[styles.tile, styles.preparing]}>
            <ActivityIndicator
              aria-label={t("form.preparing")}
              color={colors.action}
            />
          </View>
        ) : (
          <View key={photo.id}>
            <StoredImage
              image={photo}
              label={t("photo", { position: index + 1 })}
              style={styles.tile}
            />
            <Touchable
              aria-label={t("form.removePhoto", { position: index + 1 })}
              onPress={() => removePhoto(photo)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <X size={16} color={colors.onDark} />
              </View>
            </Touchable>
          </View>
        ),
      )}
    </Row>
  );
}

export function StagedPhotosField({
  staging,
  remainingFileCount,
  showsRemainingCount,
}: StagedPhotosFieldProps): ReactElement {
  const { t } = useTranslation("followUps");
  const photoCount = staging.photos.length;
  const maxPhotoCount = Math.min(LIMITS.photosPerFollowUp, remainingFileCount);
  const addableCount = maxPhotoCount - photoCount;
  const buttonProps = {
    variant: "outlined",
    isCompact: true,
    disabled: addableCount <= 0,
    style: layoutStyles.grow,
  } as const;

  return (
    <View style={styles.field}>
      <Row isSpread>
        <AppText variant="label">{t("form.photos")}</AppText>
        {maxPhotoCount > 0 && (
          <AppText variant="secondary" color="muted">
            {t("form.photoCount", { photoCount, maxPhotoCount })}
          </AppText>
        )}
      </Row>
      {photoCount > 0 && <StagedPhotoTiles {...staging} />}
      <Row wraps>
        <Button
          {...buttonProps}
          icon={Camera}
          label={t("form.camera")}
          onPress={() => staging.addPhotos("camera", 1)}
        />
        <Button
          {...buttonProps}
          icon={Images}
          label={t("form.gallery")}
          onPress={() => staging.addPhotos("gallery", addableCount)}
        />
      </Row>
      {showsRemainingCount && (
        <AppText variant="secondary" color="muted">
          {remainingFileCount > photoCount
            ? t("form.filesLeft", { count: remainingFileCount - photoCount })
            : t("form.noFilesLeft", { limit: LIMITS.filesPerOrder })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  tile: { height: 108, width: 81 },
  preparing: {
    backgroundColor: colors.quietFill,
    borderRadius: radii.field,
    justifyContent: "center",
  },
  removeButton: {
    alignItems: "flex-end",
    borderRadius: radii.field,
    height: metrics.touchTarget,
    padding: space.xs,
    position: "absolute",
    right: 0,
    width: metrics.touchTarget,
  },
  removeIcon: {
    backgroundColor: colors.text,
    borderRadius: radii.round,
    padding: space.xs,
  },
});
