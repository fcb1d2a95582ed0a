import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "../../../components";
import { useOpenPrivacyPage } from "../../sign-in";
import { CreditsSheet } from "./credits-sheet";
import { SettingsGroup } from "./settings-group";

export function AboutGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const openPrivacyPage = useOpenPrivacyPage();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  return (
    <>
      <SettingsGroup title={t("groups.about")}>
        <MenuRow
          role="link"
          icon={ShieldCheck}
          title={t("privacy.title")}
          description={t("privacy.description")}
          onPress={openPrivacyPage}
        />
        <MenuRow
          icon={Scale}
          title={t("credits.title")}
          description={t("credits.description")}
          onPress={() => setAreCreditsOpen(true)}
        />
      </SettingsGroup>
      {areCreditsOpen && (
        <CreditsSheet onClose={() => setAreCreditsOpen(false)} />
      )}
    </>
  );
}
