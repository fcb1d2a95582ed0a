import { yupResolver } from "@hookform/resolvers/yup";
import { profileSchema } from "@solewright/domain";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  bindEnterKey,
  FormSheet,
  FormTextField,
  LabeledValue,
  useFormSubmission,
} from "../../../components";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import { refreshQueries } from "../../../core/query/query-client";

export function ProfileSheet({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("settings");
  const { api, userStore, queryClient } = useSession();
  const { displayName, email } = useCurrentUser();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    mode: "onTouched",
    defaultValues: { displayName },
  });
  const submission = useFormSubmission(form, async (profile) => {
    userStore.setState(await api.updateProfile(profile));
    // The name also appears in the team, on orders and in a direct patient's record.
    void refreshQueries(queryClient);
    onClose();
  });

  return (
    <FormSheet
      title={t("profile.title")}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("profile.name")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        {...bindEnterKey("done", submission.submitForm)}
      />
      <LabeledValue label={t("profile.email")} value={email} />
    </FormSheet>
  );
}
