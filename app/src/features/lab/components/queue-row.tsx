import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PersonRow } from "../../../components";
import { joinParts } from "../../../core/i18n/text-formats";
import {
  formatElapsedTime,
  OrderStatusLine,
  type OrderRowProps,
} from "../../orders";
import { useCurrentMinute } from "../hooks/use-current-minute";

export const QueueRow = memo(function QueueRow({
  order,
  onOpen,
  ...props
}: OrderRowProps): ReactElement {
  const { t } = useTranslation("lab");
  const now = useCurrentMinute();
  return (
    <PersonRow
      {...props}
      name={order.patientName}
      caption={formatElapsedTime(order.submittedAt ?? order.createdAt, now)}
      onPress={() => onOpen(order.id)}
    >
      <OrderStatusLine
        order={order}
        text={joinParts([order.number, order.clinicName ?? t("direct")])}
        // One line, so that a mark which arrives live does not move the rows below.
        maxLineCount={1}
        shortText={order.hasUnreadFollowUp ? "" : (order.number ?? "")}
      />
    </PersonRow>
  );
});
