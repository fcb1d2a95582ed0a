import type { Team, TeamMember } from "@solewright/domain";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AppText,
  Button,
  layoutStyles,
  PageLayout,
  QueryContent,
  ScrollBody,
  TopBar,
} from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
import type { RootScreenProps } from "../../../core/routes";
import { InvitationRow } from "../components/invitation-row";
import { InviteSheet } from "../components/invite-sheet";
import { LeaveTeamButton } from "../components/leave-team-button";
import { MemberRow } from "../components/member-row";
import { MemberSheet } from "../components/member-sheet";
import { SettingsGroup } from "../components/settings-group";
import { useTeam } from "../hooks/use-team";

function TeamLists({ members, invitations }: Team): ReactElement {
  const { t } = useTranslation("settings");
  const user = useCurrentUser();
  const [managedMember, setManagedMember] = useState<TeamMember>();
  const isOwner = members.some(
    (member) => member.id === user.id && member.isOwner,
  );
  const isLastMember = members.length === 1;

  return (
    <>
      <AppText color="muted">
        {user.role === "manufacturer"
          ? t("team.labDescription")
          : t("team.clinicDescription")}
      </AppText>
      <SettingsGroup title={t("team.members")}>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onManage={
              isOwner && !member.isOwner
                ? () => setManagedMember(member)
                : undefined
            }
          />
        ))}
      </SettingsGroup>
      {invitations.length > 0 && (
        <SettingsGroup title={t("team.invited")}>
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </SettingsGroup>
      )}
      {isOwner && !isLastMember ? (
        <AppText variant="secondary" color="muted" isCentered>
          {t("leave.ownerHint")}
        </AppText>
      ) : (
        <LeaveTeamButton isLastMember={isLastMember} />
      )}
      {managedMember && (
        <MemberSheet
          member={managedMember}
          onClose={() => setManagedMember(undefined)}
        />
      )}
    </>
  );
}

export function TeamScreen({
  navigation,
}: RootScreenProps<"Team">): ReactElement {
  const { t } = useTranslation("settings");
  const isOnline = useIsOnline();
  const query = useTeam();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <PageLayout
      offlineMessage={t("team.offline")}
      header={
        <TopBar title={t("team.title")} onBack={() => navigation.goBack()} />
      }
      footer={
        <Button
          icon={UserPlus}
          label={t("invite.title")}
          disabled={!isOnline}
          onPress={() => setIsInviting(true)}
          style={layoutStyles.grow}
        />
      }
    >
      <ScrollBody>
        <QueryContent query={query}>
          {(team) => <TeamLists {...team} />}
        </QueryContent>
      </ScrollBody>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </PageLayout>
  );
}
