import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow, requestConfirmation, showFailure } from "../../../components";
import { useAppServices } from "../../../core/app-services";
import { useUnsentWorkWarning } from "../hooks/use-unsent-work-warning";
import { AccountDeletionSheet } from "./account-deletion-sheet";
import { SettingsGroup } from "./settings-group";

export function AccountGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const { sessions } = useAppServices();
  const unsentWorkWarning = useUnsentWorkWarning();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  async function signOutIfConfirmed(): Promise<void> {
    const hasUnsentWork = unsentWorkWarning !== undefined;
    const isConfirmed = await requestConfirmation({
      title: t("signOut.title"),
      message: unsentWorkWarning ?? t("signOut.message"),
      confirmLabel: hasUnsentWork ? t("signOut.discard") : t("signOut.action"),
      cancelLabel: t("signOut.cancel"),
      isDestructive: hasUnsentWork,
    });
    if (isConfirmed) await sessions.signOut().catch(showFailure);
  }

  return (
    <>
      <SettingsGroup title={t("groups.account")}>
        <MenuRow
          icon={LogOut}
          title={t("signOut.action")}
          onPress={() => void signOutIfConfirmed()}
        />
        <MenuRow
          icon={Trash}
          title={t("deletion.action")}
          isDestructive
          onPress={() => setIsDeletionOpen(true)}
        />
      </SettingsGroup>
      {isDeletionOpen && (
        <AccountDeletionSheet onClose={() => setIsDeletionOpen(false)} />
      )}
    </>
  );
}
