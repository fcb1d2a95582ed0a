import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, IconHeading } from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import { useReceivedInvitations } from "../hooks/use-received-invitations";

/** Keeps an uninvited colleague from setting up a second copy of their clinic. */
export function InvitationHint(): ReactElement | null {
  const { t } = useTranslation("clinic");
  const { email } = useCurrentUser();
  if (useReceivedInvitations().length > 0) return null;
  return (
    <Card style={styles.card}>
      <IconHeading
        icon={Users}
        title={t("setup.joinTitle")}
        description={t("setup.joinHint", { email })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: "auto" } });
