import type { PhotoSlot } from "@solewright/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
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
import { colors, space } from "../../../../theme/tokens";
import { SLOT_GUIDES } from "../../domain/guides";
import { useFocusWhen } from "../../hooks/use-focus-when";
import type { ShotReview } from "../../store/run-store";
import { describeDefect } from "../defect-text";
import { getSideNames } from "./side-names";

/** Covers the preview, which keeps running so that a retake starts at once. */
export function ReviewedPhoto({
  path,
}: {
  readonly path: string;
}): ReactElement {
  const { t } = useTranslation("capture");
  return (
    <StoredImage
      image={{ path }}
      label={t("review.photo")}
      style={[StyleSheet.absoluteFill, styles.photo]}
    />
  );
}

export function ReviewControls({
  slot,
  defect,
  resolve,
}: ShotReview & { readonly slot: PhotoSlot }): ReactElement {
  const { t } = useTranslation("capture");
  const suggestedRef = useFocusWhen(true);
  const { view } = SLOT_GUIDES[slot];
  const { title, advice } = defect
    ? describeDefect(defect)
    : {
        title: t("review.title"),
        advice: t(`guide.${view}.check`, getSideNames(slot)),
      };
  useAnnouncement(title);

  const retake = { label: t("retake"), onPress: () => resolve(false) };
  const keep = {
    label: t(defect ? "useAnyway" : "review.keep"),
    onPress: () => resolve(true),
  };
  const [suggested, alternative] = defect ? [retake, keep] : [keep, retake];

  return (
    <View style={layoutStyles.grow}>
      <View role="alert" style={styles.message}>
        <Row>
          {defect && <TriangleAlert size={22} color={colors.warningOnDark} />}
          <AppText
            variant="figure"
            color={defect ? "warningOnDark" : "onDark"}
            isCentered
            style={styles.title}
          >
            {title}
          </AppText>
        </Row>
        <AppText color="onDark" isCentered>
          {advice}
        </AppText>
      </View>
      <Row wraps gap="md">
        <Button
          {...alternative}
          variant="outlinedOnDark"
          style={layoutStyles.grow}
        />
        <Button
          {...suggested}
          ref={suggestedRef}
          variant="filledOnDark"
          style={styles.suggested}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.darkPage },
  message: {
    alignItems: "center",
    gap: space.xs,
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: space.md,
  },
  title: { flexShrink: 1 },
  // Covers the shutter's position, so that a repeated tap cannot keep a poor photo.
  suggested: { flexGrow: 12 },
});
