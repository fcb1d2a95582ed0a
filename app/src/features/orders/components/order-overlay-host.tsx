import { useState, type ReactElement, type ReactNode } from "react";
import { createRequiredContext } from "../../../core/required-context";
import { useKnownOrder, type KnownOrder } from "../hooks/use-known-order";

export interface OrderOverlayProps {
  readonly order: KnownOrder;
  readonly onClose: () => void;
}

type RenderOverlay = (props: OrderOverlayProps) => ReactElement;

interface OverlayRequest {
  readonly orderId: string;
  readonly render: RenderOverlay;
}

const [OverlayProvider, useOverlaySetter] =
  createRequiredContext<(request: OverlayRequest) => void>("OrderOverlayHost");

function OpenOverlay({
  orderId,
  render,
  onClose,
}: OverlayRequest & Pick<OrderOverlayProps, "onClose">): ReactNode {
  const { data: order } = useKnownOrder(orderId);
  return order && render({ order, onClose });
}

/**
 * Shows one sheet or viewer at a time, bound to the order that opened it. It sits
 * outside the responsive layouts, so typed text survives rotating a tablet.
 */
export function OrderOverlayHost({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const [request, setRequest] = useState<OverlayRequest | null>(null);
  return (
    <OverlayProvider value={setRequest}>
      {children}
      {request && (
        <OpenOverlay
          key={`overlay-${request.orderId}`}
          {...request}
          onClose={() =>
            setRequest((current) => (current === request ? null : current))
          }
        />
      )}
    </OverlayProvider>
  );
}

export function useOrderOverlay(
  orderId: string,
): (render: RenderOverlay) => void {
  const setRequest = useOverlaySetter();
  return (render) => setRequest({ orderId, render });
}
