import CheckCheck from "lucide-react-native/icons/check-check";
import Inbox from "lucide-react-native/icons/inbox";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, NoMatchMessage, StateMessage } from "../../../../components";
import { formatFilterName } from "../../domain/order-filters";
import type { OrderSearch } from "../../hooks/use-order-search";

/** For a list that its filter or search text has left empty. */
export function EmptySearchMessage({
  search,
}: {
  readonly search: OrderSearch;
}): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const { text, filterName } = search;
  const showAll = (): void => search.setFilterName("all");

  if (filterName === "all") return <NoMatchMessage />;
  if (text.trim() !== "") {
    return (
      <StateMessage
        icon={SearchX}
        title={t("common:search.noMatchTitle")}
        message={t("empty.noMatchMessage", {
          filter: formatFilterName(filterName),
        })}
      >
        <Button
          variant="outlined"
          label={t("empty.searchAll")}
          onPress={showAll}
        />
      </StateMessage>
    );
  }

  const content =
    filterName === "unread"
      ? {
          icon: CheckCheck,
          title: t("empty.unreadTitle"),
          message: t("empty.unreadMessage"),
        }
      : {
          icon: Inbox,
          title: t("empty.filterTitle"),
          message: t("empty.filterMessage"),
        };
  return (
    <StateMessage {...content}>
      <Button variant="outlined" label={t("empty.showAll")} onPress={showAll} />
    </StateMessage>
  );
}
