import type { OrderDetail } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Divider, LabeledValue } from "../../../../components";
import { formatDayAndTime } from "../../../../core/i18n/date-formats";
import { space } from "../../../../theme/tokens";
import { formatStatus } from "../../domain/order-formats";
import { StatusTrack } from "./status-track";

const MIN_WIDTH_FOR_LABELS = 280;
const OUTCOME_FIELDS = [
  "carrier",
  "trackingNumber",
  "cancellationReason",
] as const;

interface TimelineCardProps {
  readonly order: OrderDetail;
  readonly scaledWidth: number;
}

export function TimelineCard({
  order,
  scaledWidth,
}: TimelineCardProps): ReactElement {
  const { t } = useTranslation("orders");
  return (
    <Card role="region" aria-label={t("detail.timeline")}>
      <StatusTrack
        order={order}
        showsLabels={scaledWidth >= MIN_WIDTH_FOR_LABELS}
      />
      {order.statusEvents.length > 0 && (
        <>
          <Divider />
          <View role="list" style={styles.events}>
            {order.statusEvents.map(({ id, to, byName, at }) => (
              <View key={id} accessible role="listitem" style={styles.event}>
                <AppText variant="secondary" style={styles.eventText}>
                  {t("detail.event", {
                    status: formatStatus(to),
                    name: byName,
                  })}
                </AppText>
                <AppText variant="secondary" color="muted">
                  {formatDayAndTime(at)}
                </AppText>
              </View>
            ))}
          </View>
        </>
      )}
      {OUTCOME_FIELDS.map((field) => {
        const value = order[field];
        return value ? (
          <LabeledValue
            key={field}
            label={t(`detail.${field}`)}
            value={value}
          />
        ) : null;
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  events: { gap: space.xs },
  event: {
    columnGap: space.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  eventText: { maxWidth: "100%" },
});
