import { yupResolver } from "@hookform/resolvers/yup";
import {
  profileSchema,
  type ProfileInput,
  type Role,
} from "@solewright/domain";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  FormTextField,
  SubmissionNotice,
  TextButton,
  useFormSubmission,
} from "../../../components";
import {
  createConsentSchema,
  NO_CONSENT,
  type ConsentValues,
} from "../domain/consent-form";
import { ConsentFields } from "./consent-fields";
import { SignInLayout } from "./sign-in-layout";

export type SignUpValues = ProfileInput & ConsentValues;

interface ProfileStepProps {
  readonly role: Role;
  readonly initialValues?: SignUpValues;
  readonly onSubmit: (values: SignUpValues) => Promise<void>;
  readonly onBack: () => void;
}

export function ProfileStep({
  role,
  initialValues = { displayName: "", ...NO_CONSENT },
  onSubmit,
  onBack,
}: ProfileStepProps): ReactElement {
  const { t } = useTranslation(["signIn", "common"]);
  const form = useForm<SignUpValues>({
    resolver: yupResolver(profileSchema.concat(createConsentSchema(role))),
    mode: "onTouched",
    defaultValues: initialValues,
  });
  const submission = useFormSubmission(form, onSubmit);

  return (
    <SignInLayout
      title={t("profile.title")}
      description={t(`profile.description.${role}`)}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("profile.name")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("hasAgreed")}
      />
      <FormProvider {...form}>
        <ConsentFields role={role} />
      </FormProvider>
      <SubmissionNotice failureMessage={submission.failureMessage} />
      <Button
        label={t("profile.submit")}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
      <TextButton label={t("common:back")} onPress={onBack} />
    </SignInLayout>
  );
}
