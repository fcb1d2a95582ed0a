import { useMutation } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  IconTile,
  layoutStyles,
  requestConfirmation,
  Row,
  Sheet,
  SubmissionNotice,
  TextButton,
} from "../../../components";
import { useAppServices } from "../../../core/app-services";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
import { describeError } from "../../../core/i18n/error-messages";
import type { Tone } from "../../../theme/tokens";
import { useOpenPrivacyPage } from "../../sign-in";
import { useUnsentWorkWarning } from "../hooks/use-unsent-work-warning";

interface ConsequenceProps {
  readonly icon: LucideIcon;
  readonly tone: Tone;
  readonly title: string;
  readonly description: string;
}

function Consequence({
  icon,
  tone,
  title,
  description,
}: ConsequenceProps): ReactElement {
  return (
    <Row gap="md" style={styles.consequence}>
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={layoutStyles.fill}>
        <AppText variant="heading" headingLevel={3}>
          {title}
        </AppText>
        <AppText color="muted">{description}</AppText>
      </View>
    </Row>
  );
}

export function AccountDeletionSheet({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["settings", "signIn"]);
  const { sessions } = useAppServices();
  const { api } = useSession();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const openPrivacyPage = useOpenPrivacyPage();
  const unsentWorkWarning = useUnsentWorkWarning();
  const deletion = useMutation({
    mutationFn: () => api.deleteAccount(),
    onSuccess: () => sessions.signOut(),
  });

  async function deleteIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("deletion.confirmTitle"),
      message: unsentWorkWarning ?? t("deletion.confirmMessage"),
      confirmLabel: t("deletion.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Sheet
      title={t("deletion.action")}
      onClose={onClose}
      footer={
        <>
          <SubmissionNotice
            isOffline={!isOnline}
            failureMessage={
              deletion.isError ? describeError(deletion.error) : undefined
            }
          />
          <Button
            variant="filledDanger"
            label={t("deletion.submit")}
            disabled={!isOnline}
            isBusy={deletion.isPending}
            onPress={() => void deleteIfConfirmed()}
            style={layoutStyles.grow}
          />
        </>
      }
    >
      <Consequence
        icon={Trash}
        tone="danger"
        title={t("deletion.deletedTitle")}
        description={t(`deletion.deleted.${role}`)}
      />
      <Consequence
        icon={Archive}
        tone="neutral"
        title={t("deletion.retainedTitle")}
        description={t(`deletion.retained.${role}`)}
      />
      <TextButton
        role="link"
        label={t("signIn:consent.readPrivacy")}
        onPress={openPrivacyPage}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ consequence: { alignItems: "flex-start" } });
