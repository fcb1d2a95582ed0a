import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PageLayout, ScrollBody, TopBar } from "../../../components";
import type { RootScreenProps } from "../../../core/routes";
import { RetakeFlow } from "../components/retake/retake-flow";
import { UnloadedState } from "../components/unloaded-state";
import { useOrderDetail } from "../hooks/order-queries";
import { useKnownOrder } from "../hooks/use-known-order";

export function RetakeScreen({
  navigation,
  route,
}: RootScreenProps<"Retake">): ReactElement {
  const { t } = useTranslation("orders");
  const { orderId } = route.params;
  const query = useKnownOrder(orderId);
  const { isFetching, isFetchedAfterMount } = useOrderDetail(orderId);
  // A cached order can predate the request that an e-mail links to.
  const isAwaitingRequest =
    isFetching && !isFetchedAfterMount && query.data?.retakeSlots.length === 0;
  const order = isAwaitingRequest ? undefined : query.data;

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (order)
    return <RetakeFlow key={order.id} order={order} onClose={closeScreen} />;
  return (
    <PageLayout
      header={<TopBar title={t("retake.screenTitle")} onBack={closeScreen} />}
    >
      <ScrollBody>
        <UnloadedState query={query} />
      </ScrollBody>
    </PageLayout>
  );
}
