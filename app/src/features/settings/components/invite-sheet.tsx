import { yupResolver } from "@hookform/resolvers/yup";
import { emailInputSchema } from "@solewright/domain";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  bindEnterKey,
  FormSheet,
  FormTextField,
  showSuccess,
  useFormSubmission,
} from "../../../components";
import { useChangeTeam } from "../hooks/use-team";

export function InviteSheet({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("settings");
  const changeTeam = useChangeTeam();
  const form = useForm({
    resolver: yupResolver(emailInputSchema),
    mode: "onTouched",
    defaultValues: { email: "" },
  });
  const submission = useFormSubmission(form, async ({ email }) => {
    await changeTeam((api) => api.sendInvitation(email));
    onClose();
    showSuccess(t("invite.sent"));
  });

  return (
    <FormSheet
      title={t("invite.title")}
      saveLabel={t("invite.submit")}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t("invite.email")}
        hint={t("invite.hint")}
        icon={Mail}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        {...bindEnterKey("send", submission.submitForm)}
      />
    </FormSheet>
  );
}
