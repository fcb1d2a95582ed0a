import { Fragment, type ReactElement, type ReactNode } from "react";
import { Divider } from "../../../../components";
import { useOutboxItems } from "../../../../core/outbox";
import { PaymentsCard, PaymentSummary } from "../../../payments";
import type { KnownOrder } from "../../hooks/use-known-order";
import { useOrderOverlay } from "../order-overlay-host";
import { VoidPaymentSheet } from "../sheets/void-payment-sheet";
import { OutboxStatus } from "./outbox-status";

interface PaymentsSectionProps {
  readonly order: KnownOrder;
  readonly children?: ReactNode;
}

/** The order's recorded payments, then those still on this device. */
export function PaymentsSection({
  order,
  children,
}: PaymentsSectionProps): ReactElement {
  const queue = useOutboxItems(order);
  const openOverlay = useOrderOverlay(order.id);
  return (
    <PaymentsCard
      order={order}
      isLoaded={!order.isPartial}
      onVoid={(payment) =>
        openOverlay((props) => (
          <VoidPaymentSheet {...props} payment={payment} />
        ))
      }
    >
      {queue
        .filter((item) => item.type === "payment")
        .map((item) => (
          <Fragment key={item.key}>
            <Divider />
            <PaymentSummary payment={item.payment} />
            <OutboxStatus item={item} queue={queue} />
          </Fragment>
        ))}
      {children}
    </PaymentsCard>
  );
}
