import Inbox from "lucide-react-native/icons/inbox";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../../components";
import type { RootScreenProps } from "../../../core/routes";
import {
  EmptySearchMessage,
  OrderBrowser,
  SelectableOrderList,
  useOrderSearch,
} from "../../orders";
import { LabHeader } from "../components/lab-header";
import { LabOrderView } from "../components/lab-order-view";
import { QueueControls } from "../components/queue-controls";
import { QueueRow } from "../components/queue-row";

function LabOrderBrowser({
  onBack,
}: {
  readonly onBack?: () => void;
}): ReactElement {
  const { t } = useTranslation("lab");
  const search = useOrderSearch("open");

  return (
    <OrderBrowser
      header={<LabHeader />}
      controls={<QueueControls search={search} />}
      list={
        <SelectableOrderList
          listing={search}
          RowComponent={QueueRow}
          empty={
            search.isInitialList ? (
              <StateMessage
                icon={Inbox}
                title={t("empty.title")}
                message={t("empty.message")}
              />
            ) : (
              <EmptySearchMessage search={search} />
            )
          }
        />
      }
      DetailComponent={LabOrderView}
      onBack={onBack}
    />
  );
}

export function LabQueueScreen(): ReactElement {
  return <LabOrderBrowser />;
}

/** An order opened by a link, or from a phone's queue. A wide screen shows the queue beside it. */
export function LabOrderScreen({
  navigation,
}: RootScreenProps<"OrderDetail">): ReactElement {
  return <LabOrderBrowser onBack={() => navigation.goBack()} />;
}
