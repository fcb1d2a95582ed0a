import { getFollowUpMedia, type OrderDetail } from "@solewright/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, Notice } from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import { DeleteFollowUpButton } from "./delete-follow-up-button";
import { FollowUpEntry } from "./follow-up-entry";

interface FollowUpsCardProps {
  readonly order: OrderDetail;
  readonly isLoaded: boolean;
  readonly hasQueuedFollowUp: boolean;
  readonly onOpenPhoto: (mediaId: string) => void;
  readonly onDelete: (followUpId: string) => void;
  /** Given while a follow-up that arrived after the order was opened is unread. */
  readonly onMarkRead?: () => void;
  /** Follows the sent follow-ups. */
  readonly children: ReactNode;
}

export function FollowUpsCard({
  order,
  isLoaded,
  hasQueuedFollowUp,
  onOpenPhoto,
  onDelete,
  onMarkRead,
  children,
}: FollowUpsCardProps): ReactElement {
  const { t } = useTranslation("followUps");
  const user = useCurrentUser();
  const isEmpty = order.followUps.length === 0 && !hasQueuedFollowUp;

  return (
    <Card role="region" aria-label={t("title")}>
      <View>
        <AppText variant="heading" headingLevel={2}>
          {t("title")}
        </AppText>
        {(isEmpty || !isLoaded) && (
          <AppText variant="secondary" color="muted">
            {isLoaded ? t("none") : t("notLoaded")}
          </AppText>
        )}
      </View>
      {order.followUps.map((followUp) => (
        <FollowUpEntry
          key={followUp.id}
          followUp={followUp}
          photos={getFollowUpMedia(followUp, order.media).map((media) => ({
            id: media.id,
            replacesSlot: media.replacesSlot,
            image: { media, size: "thumb" },
          }))}
          onOpenPhoto={onOpenPhoto}
        >
          {followUp.authorId === user.id && (
            <DeleteFollowUpButton
              createdAt={followUp.createdAt}
              onPress={() => onDelete(followUp.id)}
            />
          )}
        </FollowUpEntry>
      ))}
      {onMarkRead && (
        <Notice
          tone="action"
          message={t("unread")}
          action={{ label: t("markRead"), onPress: onMarkRead }}
        />
      )}
      {children}
    </Card>
  );
}
