import type { OrderDetail } from "@solewright/domain";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button } from "../../../../components";
import { joinParts } from "../../../../core/i18n/text-formats";
import { useRetakePhotos } from "../../../../core/outbox";
import { useRootNavigation } from "../../../../core/routes";
import { colors, metrics, radii, space } from "../../../../theme/tokens";
import { formatMediaKind } from "../../domain/order-formats";
import { listRetakeReasons } from "../../domain/order-photos";
import { useOutboxSummary } from "../../hooks/use-outbox-summary";

export function RetakeNotice({
  order,
}: {
  readonly order: OrderDetail;
}): ReactElement | null {
  const { t } = useTranslation("orders");
  const navigation = useRootNavigation();
  const { unansweredSlots: slots } = useOutboxSummary(order);
  const hasUnsentPhotos = useRetakePhotos(order.id).length > 0;
  if (slots.length === 0 && !hasUnsentPhotos) return null;

  return (
    <View style={styles.notice}>
      <AppText variant="heading" color="danger" headingLevel={2}>
        {hasUnsentPhotos
          ? t("retake.unsentTitle")
          : t("retake.title", { count: slots.length })}
      </AppText>
      {slots.length > 0 && (
        <AppText variant="bodyStrong">
          {joinParts(slots.map(formatMediaKind))}
        </AppText>
      )}
      {listRetakeReasons(order, slots).map((reason) => (
        <AppText key={reason}>{reason}</AppText>
      ))}
      <Button
        variant="danger"
        icon={Camera}
        label={
          hasUnsentPhotos
            ? t("retake.resume")
            : t("retake.start", { count: slots.length })
        }
        onPress={() => navigation.navigate("Retake", { orderId: order.id })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    backgroundColor: colors.dangerTint,
    borderRadius: radii.card,
    gap: space.xs,
    padding: space.lg,
  },
  button: { marginTop: space.sm, maxWidth: metrics.dialogWidth },
});
