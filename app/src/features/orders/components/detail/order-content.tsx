import type { ReactElement } from "react";
import { Button, useIsWide } from "../../../../components";
import { useCurrentUser } from "../../../../core/auth/use-session";
import type { OrderActions } from "../../domain/order-action";
import type { KnownOrder } from "../../hooks/use-known-order";
import { ActionToolbar } from "./action-buttons";
import { OrderHeading } from "./order-heading";
import { LabSections, OrdererSections } from "./order-sections";
import { OutboxAlerts } from "./outbox-alerts";
import { ScaledWidthView } from "./scaled-width-view";

interface OrderContentProps {
  readonly order: KnownOrder;
  readonly actions: OrderActions;
  readonly hasTopBar: boolean;
  readonly hasMenu: boolean;
}

export function OrderContent({
  order,
  actions,
  hasTopBar,
  hasMenu,
}: OrderContentProps): ReactElement {
  const isWide = useIsWide();
  const Sections =
    useCurrentUser().role === "manufacturer" ? LabSections : OrdererSections;
  const { secondary, cancellation } = actions;

  return (
    <ScaledWidthView>
      {(scaledWidth) => (
        <>
          <OrderHeading
            order={order}
            showsNumber={!hasTopBar}
            toolbar={isWide ? <ActionToolbar actions={actions} /> : undefined}
          />
          <OutboxAlerts order={order} />
          <Sections order={order} scaledWidth={scaledWidth}>
            {!hasMenu &&
              !isWide &&
              secondary.map((action) => (
                <Button {...action} key={action.label} variant="outlined" />
              ))}
            {!hasMenu && cancellation && (
              <Button {...cancellation} variant="danger" isCompact={isWide} />
            )}
          </Sections>
        </>
      )}
    </ScaledWidthView>
  );
}
