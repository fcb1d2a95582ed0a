import type { TeamMember } from "@solewright/domain";
import Crown from "lucide-react-native/icons/crown";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AppText,
  Divider,
  MenuRow,
  Sheet,
  useServerAction,
} from "../../../components";
import { useChangeTeam } from "../hooks/use-team";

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
  const changeTeam = useChangeTeam();
  const { isBusy, runTask } = useServerAction();
  const name = member.displayName;

  function requestAction(action: "transferOwnership" | "removeMember"): void {
    runTask(() => changeTeam((api) => api[action](member.id)).then(onClose), {
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: action === "removeMember",
    });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <AppText color="muted">{member.email}</AppText>
      <MenuRow
        icon={Crown}
        title={t("transferOwnership.action")}
        disabled={isBusy}
        onPress={() => requestAction("transferOwnership")}
      />
      <Divider />
      <MenuRow
        icon={UserMinus}
        title={t("removeMember.action")}
        isDestructive
        disabled={isBusy}
        onPress={() => requestAction("removeMember")}
      />
    </Sheet>
  );
}
