import type { Order } from "@solewright/domain";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Row } from "../../../../components";
import { useOutboxSummary } from "../../hooks/use-outbox-summary";
import { OrderStatusPill } from "../status-pill";

const MARK_COLORS = {
  refused: "danger",
  retake: "danger",
  unread: "action",
  waiting: "warning",
} as const;
type MarkName = keyof typeof MARK_COLORS;

function useMarkNames(order: Order): MarkName[] {
  const { hasRefusedItem, hasWaitingItem, unansweredSlots } =
    useOutboxSummary(order);
  const markNames: MarkName[] = [];
  if (hasRefusedItem) markNames.push("refused");
  else if (hasWaitingItem) markNames.push("waiting");
  if (unansweredSlots.length > 0) markNames.push("retake");
  if (order.hasUnreadFollowUp) markNames.push("unread");
  return markNames;
}

interface OrderStatusLineProps {
  readonly order: Order;
  readonly text: string;
  /** Replaces `text` when marks need the room. */
  readonly shortText?: string;
}

/** The second line of a row: its text, what needs attention, and the status. */
export function OrderStatusLine({
  order,
  text,
  shortText = text,
}: OrderStatusLineProps): ReactElement {
  const { t } = useTranslation("orders");
  const markNames = useMarkNames(order);
  return (
    <Row wraps isSpread style={styles.line}>
      <AppText variant="secondary" color="muted" style={styles.text}>
        {markNames.length > 0 ? shortText : text}
        {markNames.map((name) => (
          <Fragment key={name}>
            {" · "}
            <AppText variant="label" color={MARK_COLORS[name]}>
              {name === "unread" && "●\u00a0"}
              {t(`mark.${name}`)}
            </AppText>
          </Fragment>
        ))}
      </AppText>
      <OrderStatusPill status={order.status} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 2 },
  text: { flexBasis: "50%", flexGrow: 1 },
});
