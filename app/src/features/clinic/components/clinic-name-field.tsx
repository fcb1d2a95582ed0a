import { yupResolver } from "@hookform/resolvers/yup";
import { clinicSchema, type Clinic } from "@solewright/domain";
import type { ReactElement } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, type TextBoxProps } from "../../../components";

export type ClinicNameForm = UseFormReturn<Pick<Clinic, "name">>;

const nameSchema = clinicSchema.pick(["name"]);

export function useClinicNameForm(name: string): ClinicNameForm {
  return useForm<Pick<Clinic, "name">>({
    resolver: yupResolver(nameSchema),
    mode: "onTouched",
    defaultValues: { name },
  });
}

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
