import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateMessage } from "./StateMessage";

export function NoMatchMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={SearchX}
      title={t("search.noMatchTitle")}
      message={t("search.noMatchMessage")}
    />
  );
}
