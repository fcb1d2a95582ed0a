import { useMutation } from "@tanstack/react-query";
import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormSheet,
  IconHeading,
  requestConfirmation,
  TextButton,
} from "../../../components";
import { useAppServices } from "../../../core/app-services";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import { describeError } from "../../../core/i18n/error-messages";
import { useOpenPrivacyPage } from "../../sign-in";
import { useUnsentWorkWarning } from "../hooks/use-unsent-work-warning";

export function AccountDeletionSheet({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["settings", "signIn"]);
  const { sessions } = useAppServices();
  const { api } = useSession();
  const { role } = useCurrentUser();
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
    <FormSheet
      title={t("deletion.action")}
      saveLabel={t("deletion.submit")}
      isDestructive
      submission={{
        submitForm: () => void deleteIfConfirmed(),
        isSubmitting: deletion.isPending,
        isDirty: false,
        failureMessage: deletion.isError
          ? describeError(deletion.error)
          : undefined,
      }}
      onClose={onClose}
    >
      <IconHeading
        icon={Trash}
        tone="danger"
        title={t("deletion.deletedTitle")}
        description={t(`deletion.deleted.${role}`)}
      />
      <IconHeading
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
    </FormSheet>
  );
}
