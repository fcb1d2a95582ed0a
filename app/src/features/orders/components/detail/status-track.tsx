import type { OrderDetail } from "@solewright/domain";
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

interface StatusTrackProps {
  readonly order: OrderDetail;
  readonly showsLabels: boolean;
}

/** Decorative: the list of status events says the same in words. */
export function StatusTrack({
  order,
  showsLabels,
}: StatusTrackProps): ReactElement {
  const statuses =
    order.status === "cancelled"
      ? order.statusEvents.map(({ to }) => to)
      : FORWARD_STATUSES;
  const events = statuses.map((status) =>
    order.statusEvents.find(({ to }) => to === status),
  );

  function renderConnector(toIndex: number): ReactElement {
    const isInside = toIndex > 0 && toIndex < statuses.length;
    return (
      <View
        style={[
          styles.connector,
          isInside && (events[toIndex] ? styles.reached : styles.ahead),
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
                  event && styles.reached,
                  status === "cancelled" && styles.cancelled,
                ]}
              >
                <Icon size={16} color={event ? colors.onDark : colors.muted} />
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
  ahead: { backgroundColor: colors.cardOutline },
  reached: { backgroundColor: colors.action },
  cancelled: { backgroundColor: colors.danger },
});
