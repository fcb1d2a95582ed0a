import type { TeamMember } from "@solewright/domain";
import Crown from "lucide-react-native/icons/crown";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Divider,
  MenuRow,
  requestConfirmation,
  Sheet,
  showFailure,
} from "../../../components";
import { useTeamMutation } from "../hooks/use-team";

interface MemberSheetProps {
  readonly member: TeamMember;
  readonly onClose: () => void;
}

/** What the owner can do with another member. */
export function MemberSheet({
  member,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation("settings");
  const mutation = useTeamMutation();
  const name = member.displayName;

  async function runIfConfirmed(
    action: "transferOwnership" | "removeMember",
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: action === "removeMember",
    });
    if (!isConfirmed) return;
    mutation.mutate((api) => api[action](member.id), {
      onSuccess: onClose,
      onError: (error) => showFailure(error),
    });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <MenuRow
        icon={Crown}
        title={t("transferOwnership.action")}
        disabled={mutation.isPending}
        onPress={() => void runIfConfirmed("transferOwnership")}
      />
      <Divider />
      <MenuRow
        icon={UserMinus}
        title={t("removeMember.action")}
        isDestructive
        disabled={mutation.isPending}
        onPress={() => void runIfConfirmed("removeMember")}
      />
    </Sheet>
  );
}
