import { useMutation } from "@tanstack/react-query";
import DoorOpen from "lucide-react-native/icons/door-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  requestConfirmation,
  showFailure,
  TextButton,
} from "../../../components";
import { useAppServices } from "../../../core/app-services";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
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
  const isOnline = useIsOnline();
  const unsentWorkWarning = useUnsentWorkWarning();
  const removal = useMutation({
    mutationFn: () => api.removeMember(userId),
    onSuccess: () => sessions.signOut(),
    onError: (error) => showFailure(error),
  });

  async function leaveIfConfirmed(): Promise<void> {
    const lastMemberMessage =
      role === "manufacturer"
        ? t("leave.lastLabMember")
        : t("leave.lastClinicMember");
    const consequence = isLastMember ? lastMemberMessage : t("leave.message");
    const isConfirmed = await requestConfirmation({
      title: t("leave.title"),
      message: [consequence, unsentWorkWarning].filter(Boolean).join("\n\n"),
      confirmLabel: t("leave.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <TextButton
      icon={DoorOpen}
      color="danger"
      label={t("leave.action")}
      disabled={!isOnline || removal.isPending}
      onPress={() => void leaveIfConfirmed()}
    />
  );
}
