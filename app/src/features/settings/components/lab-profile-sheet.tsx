import { yupResolver } from "@hookform/resolvers/yup";
import { labProfileSchema, LIMITS, type LabProfile } from "@solewright/domain";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AppText,
  bindEnterKey,
  FormSheet,
  FormTextField,
  useFormSubmission,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";

interface LabProfileSheetProps {
  readonly profile: LabProfile;
  readonly onClose: () => void;
}

export function LabProfileSheet({
  profile,
  onClose,
}: LabProfileSheetProps): ReactElement {
  const { t } = useTranslation("settings");
  const { api, queryClient } = useSession();
  const form = useForm({
    resolver: yupResolver(labProfileSchema),
    mode: "onTouched",
    defaultValues: profile,
  });
  const submission = useFormSubmission(form, async (values) => {
    queryClient.setQueryData(["lab-profile"], await api.saveLabProfile(values));
    onClose();
  });

  return (
    <FormSheet title={t("lab.title")} submission={submission} onClose={onClose}>
      <AppText color="muted">{t("lab.description")}</AppText>
      <FormTextField
        control={form.control}
        name="name"
        label={t("lab.name")}
        autoComplete="organization"
        autoCapitalize="words"
        {...bindEnterKey("next", () => form.setFocus("contact"))}
      />
      <FormTextField
        control={form.control}
        name="contact"
        label={t("lab.contact")}
        hint={t("lab.contactHint")}
        autoCapitalize="none"
        autoCorrect={false}
        {...bindEnterKey("next", () => form.setFocus("note"))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("lab.note")}
        characterLimit={LIMITS.noteLength}
        multiline
      />
    </FormSheet>
  );
}
