import type { FollowUp, PhotoSlot } from "@solewright/domain";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  InitialsAvatar,
  Pill,
  Row,
  StoredImage,
  Touchable,
} from "../../../components";
import { formatDayAndTime } from "../../../core/i18n/date-formats";
import type { ImageReference } from "../../../core/media/use-image-uri";
import { radii, space } from "../../../theme/tokens";

interface EntryPhoto {
  readonly id: string;
  readonly replacesSlot?: PhotoSlot | null;
  readonly image: ImageReference;
}

interface FollowUpEntryProps {
  readonly followUp: Pick<
    FollowUp,
    "authorName" | "authorRole" | "createdAt" | "note" | "retakeSlots"
  >;
  readonly photos: readonly EntryPhoto[];
  readonly onOpenPhoto?: (photoId: string) => void;
  readonly children?: ReactNode;
}

interface SlotPillsProps {
  readonly label: string;
  readonly tone: "danger" | "success";
  readonly slots: readonly PhotoSlot[];
}

function SlotPills({
  label,
  tone,
  slots,
}: SlotPillsProps): ReactElement | null {
  const { t } = useTranslation("labels");
  if (slots.length === 0) return null;
  return (
    <Row wraps gap="xs">
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
      {slots.map((slot) => (
        <Pill
          key={slot}
          tone={tone}
          icon={Camera}
          label={t(`mediaKind.${slot}`, slot)}
        />
      ))}
    </Row>
  );
}

function EntryPhotos({
  photos,
  onOpenPhoto,
}: Pick<FollowUpEntryProps, "photos" | "onOpenPhoto">): ReactElement {
  const { t } = useTranslation("followUps");
  return (
    <Row wraps style={styles.photos}>
      {photos.map(({ id, image }, index) => {
        const label = t("photo", { position: index + 1 });
        return onOpenPhoto ? (
          <Touchable
            key={id}
            aria-label={label}
            onPress={() => onOpenPhoto(id)}
            style={styles.thumbnail}
          >
            <StoredImage image={image} style={styles.thumbnail} />
          </Touchable>
        ) : (
          <StoredImage
            key={id}
            image={image}
            label={label}
            style={styles.thumbnail}
          />
        );
      })}
    </Row>
  );
}

export function FollowUpEntry({
  followUp,
  photos,
  onOpenPhoto,
  children,
}: FollowUpEntryProps): ReactElement {
  const { t } = useTranslation(["followUps", "labels"]);
  const { authorName, authorRole, createdAt, note, retakeSlots } = followUp;
  return (
    <Row gap="md" style={styles.entry}>
      <InitialsAvatar name={authorName} size={36} />
      <View style={styles.content}>
        <AppText variant="secondary" color="muted">
          <AppText variant="bodyBold">{authorName}</AppText>
          {` · ${t(`labels:role.${authorRole}`, authorRole)} · ${formatDayAndTime(createdAt)}`}
        </AppText>
        <SlotPills
          label={t("retakeRequest")}
          tone="danger"
          slots={retakeSlots}
        />
        <SlotPills
          label={t("retakeAnswer")}
          tone="success"
          slots={photos.flatMap(({ replacesSlot }) => replacesSlot ?? [])}
        />
        {note !== "" && <AppText selectable>{note}</AppText>}
        {photos.length > 0 && (
          <EntryPhotos photos={photos} onOpenPhoto={onOpenPhoto} />
        )}
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: "flex-start" },
  content: { flex: 1, gap: 2 },
  photos: { marginTop: space.xs },
  thumbnail: { borderRadius: radii.field, height: 88, width: 66 },
});
