import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "../../../components";
import { useRootNavigation } from "../../../core/routes";

export function TeamMenuRow(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useRootNavigation();
  return (
    <MenuRow
      icon={Users}
      title={t("team.title")}
      description={t("team.menuDescription")}
      onPress={() => navigation.navigate("Team")}
    />
  );
}
