import type { Order } from "@solewright/domain";
import { memo, type ReactElement, type Ref } from "react";
import type { View } from "react-native";
import { PersonRow } from "../../../../components";
import { formatListDate } from "../../../../core/i18n/date-formats";
import { formatProducts } from "../../domain/order-formats";
import { OrderStatusLine } from "./order-status-line";

export interface OrderRowProps {
  readonly ref?: Ref<View>;
  readonly order: Order;
  readonly isSelected?: boolean;
  readonly onOpen: (orderId: string) => void;
}

export const ClinicOrderRow = memo(function ClinicOrderRow({
  order,
  onOpen,
  ...props
}: OrderRowProps): ReactElement {
  return (
    <PersonRow
      {...props}
      name={order.patientName}
      caption={formatListDate(order.submittedAt ?? order.createdAt)}
      onPress={() => onOpen(order.id)}
    >
      <OrderStatusLine
        order={order}
        text={formatProducts(order.products, { omitsSinglePairCount: true })}
      />
    </PersonRow>
  );
});
