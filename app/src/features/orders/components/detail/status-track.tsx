import type { OrderDetail, OrderStatus } from "@solewright/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../../components";
import { formatDayAndMonth } from "../../../../core/i18n/date-formats";
import { colors, radii, space } from "../../../../theme/tokens";
import { formatStatus } from "../../domain/order-formats";
import { getStatusAppearance } from "../status-pill";

const FORWARD_STATUSES = [
  "submitted",
  "in_production",
  "shipped",
  "delivered",
] as const;

function listTrackStatuses({
  status,
  statusEvents,
}: OrderDetail): readonly OrderStatus[] {
  if (status !== "cancelled") return FORWARD_STATUSES;
  return statusEvents.some(({ to }) => to === "in_production")
    ? ["submitted", "in_production", "cancelled"]
    : ["submitted", "cancelled"];
}

interface StatusTrackProps {
  readonly order: OrderDetail;
  readonly showsLabels: boolean;
}

/** Decorative: the list of status events says the same in words. */
export function StatusTrack({
  order,
  showsLabels,
}: StatusTrackProps): ReactElement {
  const statuses = listTrackStatuses(order);
  const events = statuses.map((status) =>
    order.statusEvents.find(({ to }) => to === status),
  );
  // The status can be known before its event has loaded.
  const isReached = (index: number): boolean =>
    events[index] !== undefined || index <= statuses.indexOf(order.status);

  function renderConnector(toIndex: number): ReactElement {
    const isInside = toIndex > 0 && toIndex < statuses.length;
    return (
      <View
        style={[
          styles.connector,
          isInside && (isReached(toIndex) ? styles.reached : styles.unreached),
        ]}
      />
    );
  }

  return (
    <View aria-hidden style={styles.track}>
      {statuses.map((status, index) => {
        const { icon: Icon } = getStatusAppearance(status);
        const event = events[index];
        return (
          <View key={status} style={styles.step}>
            <View style={styles.line}>
              {renderConnector(index)}
              <View
                style={[
                  styles.marker,
                  isReached(index) && styles.reached,
                  status === "cancelled" && styles.cancelled,
                ]}
              >
                <Icon
                  size={16}
                  color={isReached(index) ? colors.onDark : colors.muted}
                />
              </View>
              {renderConnector(index + 1)}
            </View>
            {showsLabels && (
              <AppText variant="pill" isCentered>
                {formatStatus(status)}
              </AppText>
            )}
            {showsLabels && event && (
              <AppText variant="secondary" color="muted" isCentered>
                {formatDayAndMonth(event.at)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", marginHorizontal: -space.md },
  step: { flex: 1 },
  line: { alignItems: "center", flexDirection: "row", marginBottom: space.xs },
  connector: { flex: 1, height: 2 },
  marker: {
    backgroundColor: colors.quietFill,
    borderRadius: radii.round,
    padding: 7,
  },
  unreached: { backgroundColor: colors.cardOutline },
  reached: { backgroundColor: colors.action },
  cancelled: { backgroundColor: colors.danger },
});
