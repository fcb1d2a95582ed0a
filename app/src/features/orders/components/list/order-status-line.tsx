import type { Order } from "@solewright/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Row } from "../../../../components";
import { colors, radii, space } from "../../../../theme/tokens";
import { useOrderMarks } from "../../hooks/use-order-marks";
import { OrderStatusPill } from "../status-pill";

interface OrderStatusLineProps {
  readonly order: Order;
  readonly text: string;
  readonly maxLineCount?: number;
  /** Replaces `text` while any mark is shown. */
  readonly shortText?: string;
}

/** The second line of a row: its text, what needs attention, and the status. */
export function OrderStatusLine({
  order,
  text,
  maxLineCount,
  shortText = text,
}: OrderStatusLineProps): ReactElement {
  const marks = useOrderMarks(order);
  const shownText = marks.length > 0 ? shortText : text;
  return (
    <View style={styles.wrappingRow}>
      <View style={[styles.wrappingRow, styles.summary]}>
        {shownText !== "" && (
          <AppText
            variant="secondary"
            color="muted"
            numberOfLines={maxLineCount}
            style={styles.text}
          >
            {shownText}
          </AppText>
        )}
        {marks.map(({ name, label, tone }) => (
          <Row key={name} gap="xs" style={styles.text}>
            {name === "unread" && <View style={styles.unreadDot} />}
            <AppText variant="label" color={tone} style={styles.text}>
              {label}
            </AppText>
          </Row>
        ))}
      </View>
      <OrderStatusPill status={order.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    alignItems: "center",
    columnGap: space.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 2,
  },
  summary: { flexBasis: "50%", flexGrow: 1 },
  text: { flexShrink: 1, maxWidth: "100%" },
  unreadDot: {
    backgroundColor: colors.action,
    borderRadius: radii.round,
    height: space.sm,
    width: space.sm,
  },
});
