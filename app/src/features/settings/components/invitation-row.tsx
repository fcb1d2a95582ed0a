import type { SentInvitation } from "@solewright/domain";
import Mail from "lucide-react-native/icons/mail";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  AppText,
  IconButton,
  IconTile,
  layoutStyles,
  Row,
  useServerAction,
} from "../../../components";
import { formatDayAndMonth } from "../../../core/i18n/date-formats";
import { useChangeTeam } from "../hooks/use-team";

export function InvitationRow({
  invitation,
}: {
  readonly invitation: SentInvitation;
}): ReactElement {
  const { t } = useTranslation("settings");
  const { id, email, expiresAt } = invitation;
  const changeTeam = useChangeTeam();
  const { isBusy, runTask } = useServerAction();

  function withdrawInvitation(): void {
    runTask(() => changeTeam((api) => api.withdrawInvitation(id)), {
      title: t("withdraw.title"),
      message: t("withdraw.message", { email }),
      confirmLabel: t("withdraw.confirm"),
      isDestructive: true,
    });
  }

  return (
    <Row gap="md">
      <IconTile icon={Mail} tone="neutral" />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong">{email}</AppText>
        <AppText variant="secondary" color="muted">
          {t("team.expires", { date: formatDayAndMonth(expiresAt) })}
        </AppText>
      </View>
      <IconButton
        icon={X}
        label={t("withdraw.action", { email })}
        disabled={isBusy}
        onPress={withdrawInvitation}
      />
    </Row>
  );
}
