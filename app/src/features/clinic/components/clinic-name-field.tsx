import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField, type TextBoxProps } from "../../../components";
import type { ClinicNameForm } from "../hooks/use-clinic-name-form";

export function ClinicNameField({
  form,
  ...props
}: TextBoxProps & { readonly form: ClinicNameForm }): ReactElement {
  const { t } = useTranslation("clinic");
  return (
    <FormTextField
      control={form.control}
      name="name"
      label={t("name")}
      autoCapitalize="words"
      autoComplete="organization"
      autoCorrect={false}
      {...props}
    />
  );
}
