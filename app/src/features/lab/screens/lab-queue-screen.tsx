import Inbox from "lucide-react-native/icons/inbox";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "../../../components";
import type { RootScreenProps } from "../../../core/routes";
import {
  EmptySearchMessage,
  OrderBrowser,
  OrderSearchControls,
  SelectableOrderList,
  useOrderSearch,
} from "../../orders";
import { LabHeader, QueueTitle } from "../components/lab-header";
import { LabOrderView } from "../components/lab-order-view";
import { QueueRow } from "../components/queue-row";

const COUNTED_FILTER_NAMES = [
  "open",
  "unread",
  "submitted",
  "in_production",
] as const;
const FILTER_NAMES = [
  ...COUNTED_FILTER_NAMES,
  "shipped",
  "delivered",
  "cancelled",
  "all",
] as const;

function LabDesk({ onBack }: { readonly onBack?: () => void }): ReactElement {
  const { t } = useTranslation("lab");
  const search = useOrderSearch("open");
  const isDefaultList = search.filterName === "open" && search.text === "";

  return (
    <OrderBrowser
      header={<LabHeader />}
      controls={
        <>
          <QueueTitle />
          <OrderSearchControls
            search={search}
            searchLabel={t("search")}
            filterNames={FILTER_NAMES}
            countedFilterNames={COUNTED_FILTER_NAMES}
          />
        </>
      }
      list={
        <SelectableOrderList
          query={search.query}
          listKey={search.listKey}
          RowComponent={QueueRow}
          empty={
            isDefaultList ? (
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
  return <LabDesk />;
}

/** An order opened by a link, or from a phone's queue. A wide screen shows the queue beside it. */
export function LabOrderScreen({
  navigation,
}: RootScreenProps<"OrderDetail">): ReactElement {
  return <LabDesk onBack={() => navigation.goBack()} />;
}
