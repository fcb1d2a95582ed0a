import DoorOpen from "lucide-react-native/icons/door-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextButton, useServerAction } from "../../../components";
import { useAppServices } from "../../../core/app-services";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import { useUnsentWorkWarning } from "../hooks/use-unsent-work-warning";

export function LeaveTeamButton({
  isLastMember,
}: {
  readonly isLastMember: boolean;
}): ReactElement {
  const { t } = useTranslation("settings");
  const { sessions } = useAppServices();
  const { api, userId } = useSession();
  const { role } = useCurrentUser();
  const { isBusy, runTask } = useServerAction();
  const unsentWorkWarning = useUnsentWorkWarning();

  function leaveTeam(): void {
    const lastMemberMessage =
      role === "manufacturer"
        ? t("leave.lastLabMember")
        : t("leave.lastClinicMember");
    const consequence = isLastMember ? lastMemberMessage : t("leave.message");
    runTask(() => api.removeMember(userId).then(sessions.signOut), {
      title: t("leave.title"),
      message: [consequence, unsentWorkWarning].filter(Boolean).join("\n\n"),
      confirmLabel: t("leave.confirm"),
      isDestructive: true,
    });
  }

  return (
    <TextButton
      icon={DoorOpen}
      color="danger"
      label={t("leave.action")}
      disabled={isBusy}
      onPress={leaveTeam}
    />
  );
}
