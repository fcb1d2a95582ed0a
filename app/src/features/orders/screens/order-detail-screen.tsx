import type { ReactElement } from "react";
import type { RootScreenProps } from "../../../core/routes";
import { OrdererOrderView } from "../components/detail/orderer-order-view";
import { OrderOverlayHost } from "../components/order-overlay-host";

export function OrderDetailScreen({
  navigation,
  route,
}: RootScreenProps<"OrderDetail">): ReactElement {
  const { orderId } = route.params;
  return (
    <OrderOverlayHost>
      <OrdererOrderView
        key={orderId}
        orderId={orderId}
        onBack={() => navigation.goBack()}
      />
    </OrderOverlayHost>
  );
}
