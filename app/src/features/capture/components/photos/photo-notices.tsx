import { PHOTO_SLOTS } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  layoutStyles,
  Row,
  StoredImage,
  useAnnouncement,
} from "../../../../components";
import { colors, radii, space } from "../../../../theme/tokens";
import type { DraftPhotos } from "../../hooks/use-draft-photos";
import type { DefectHint } from "../../hooks/use-slot-import";
import { describeDefect } from "../defect-text";
import { UploadFailureNotice } from "../upload-failure-notice";

interface PhotoNoticesProps {
  readonly photos: DraftPhotos;
}

function DefectNotice({
  hint,
  photos,
}: PhotoNoticesProps & { readonly hint: DefectHint }): ReactElement {
  const { t } = useTranslation(["capture", "labels"]);
  const { title, advice } = describeDefect(hint.defect);
  const heading = t("defect.heading", {
    label: t(`labels:mediaKind.${hint.slot}`),
    title,
  });
  useAnnouncement(heading);

  return (
    <View role="alert" style={styles.notice}>
      <Row gap="md">
        <StoredImage image={{ path: hint.path }} style={styles.thumbnail} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyBold" color="warning">
            {heading}
          </AppText>
          <AppText variant="secondary">{advice}</AppText>
        </View>
      </Row>
      <Row wraps>
        <Button
          variant="outlined"
          isCompact
          label={t("useAnyway")}
          onPress={() => photos.dismissHint(hint)}
          style={layoutStyles.grow}
        />
        <Button
          variant="outlined"
          isCompact
          label={t("retake")}
          onPress={() => photos.onOpenCamera(hint.slot)}
          style={layoutStyles.grow}
        />
      </Row>
    </View>
  );
}

/** Why an upload failed, and what looks wrong with a picked photo. */
export function PhotoNotices({ photos }: PhotoNoticesProps): ReactElement {
  return (
    <>
      <UploadFailureNotice draftId={photos.draftId} kinds={PHOTO_SLOTS} />
      {photos.hints.map((hint) => (
        <DefectNotice key={hint.path} hint={hint} photos={photos} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    backgroundColor: colors.warningTint,
    borderRadius: radii.card,
    gap: space.md,
    padding: space.md,
  },
  thumbnail: { borderRadius: radii.small, height: 60, width: 45 },
});
