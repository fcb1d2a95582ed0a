import type { ReceivedInvitation } from "@solewright/domain";
import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  IconHeading,
  requestConfirmation,
} from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import {
  useAcceptInvitation,
  useReceivedInvitations,
} from "../hooks/use-received-invitations";

function InvitationCard({
  invitation,
}: {
  readonly invitation: ReceivedInvitation;
}): ReactElement {
  const { t } = useTranslation("clinic");
  const { role } = useCurrentUser();
  const acceptance = useAcceptInvitation();
  const team = invitation.clinicName ?? t("invitation.lab");

  async function joinTeam(): Promise<void> {
    const isConfirmed =
      role !== "patient" ||
      (await requestConfirmation({
        title: t("invitation.confirmTitle", { team }),
        message: t("invitation.confirmMessage"),
        confirmLabel: t("invitation.join"),
      }));
    if (isConfirmed) acceptance.mutate(invitation.id);
  }

  return (
    <Card>
      <IconHeading
        icon={MailOpen}
        tone="success"
        title={t("invitation.title", { team })}
        description={t(`invitation.description.${invitation.role}`)}
      />
      <Button
        variant="outlined"
        isCompact
        label={t("invitation.join")}
        aria-label={t("invitation.joinTeam", { team })}
        isBusy={acceptance.isPending}
        onPress={() => void joinTeam()}
      />
    </Card>
  );
}

/** For a user who has no team yet. */
export function ReceivedInvitations(): ReactElement[] {
  return useReceivedInvitations().map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
