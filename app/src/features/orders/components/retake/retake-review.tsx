import { LIMITS, type OrderDetail, type PhotoSlot } from "@solewright/domain";
import Camera from "lucide-react-native/icons/camera";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AppText,
  Button,
  layoutStyles,
  Notice,
  PageLayout,
  ScrollBody,
  TopBar,
} from "../../../../components";
import { joinParts } from "../../../../core/i18n/text-formats";
import type { OutboxPhoto } from "../../../../core/outbox";
import { useRemainingFileCount } from "../../../follow-ups";
import { listRetakeReasons } from "../../domain/order-photos";
import { RetakeSlotCard } from "./retake-slot-card";

export type PhotosBySlot = Readonly<Partial<Record<PhotoSlot, OutboxPhoto>>>;

interface RetakeReviewProps {
  readonly order: OrderDetail;
  readonly slots: readonly PhotoSlot[];
  readonly photos: PhotosBySlot;
  readonly onCapture: (slot: PhotoSlot) => void;
  readonly onSend: () => void;
  readonly onBack: () => void;
}

export function RetakeReview({
  order,
  slots,
  photos,
  onCapture,
  onSend,
  onBack,
}: RetakeReviewProps): ReactElement {
  const { t } = useTranslation("orders");
  const missingSlots = slots.filter((slot) => !photos[slot]);
  const photoCount = slots.length - missingSlots.length;
  const remainingFileCount = useRemainingFileCount(order);
  const exceedsFileLimit = slots.length > remainingFileCount;
  const canTakeMore =
    missingSlots.length > 0 && photoCount < remainingFileCount;

  return (
    <PageLayout
      header={
        <TopBar
          title={t("retake.screenTitle")}
          subtitle={joinParts([order.patientName, order.number])}
          onBack={onBack}
        />
      }
      offlineMessage={t("retake.offline")}
      footer={
        <>
          {(photoCount > 0 || !canTakeMore) && (
            <Button
              variant={canTakeMore ? "outlined" : "filled"}
              icon={Send}
              label={t("retake.send")}
              disabled={photoCount === 0 || photoCount > remainingFileCount}
              onPress={onSend}
              style={layoutStyles.grow}
            />
          )}
          {canTakeMore && (
            <Button
              icon={Camera}
              label={t("retake.takeMissing", {
                count: exceedsFileLimit ? 1 : missingSlots.length,
              })}
              onPress={() => onCapture(missingSlots[0])}
              style={layoutStyles.grow}
            />
          )}
        </>
      }
    >
      <ScrollBody>
        {exceedsFileLimit && (
          <Notice
            tone="warning"
            message={t("retake.fileLimit", {
              limit: LIMITS.filesPerOrder,
              remainingFileCount,
            })}
          />
        )}
        {listRetakeReasons(order, slots).map((reason) => (
          <Notice
            key={reason}
            tone="neutral"
            message={t("retake.reason", { reason })}
          />
        ))}
        <AppText variant="lead">{t("retake.review")}</AppText>
        {slots.map((slot) => (
          <RetakeSlotCard
            key={slot}
            orderId={order.id}
            slot={slot}
            photo={photos[slot]}
            onCapture={() => onCapture(slot)}
          />
        ))}
      </ScrollBody>
    </PageLayout>
  );
}
