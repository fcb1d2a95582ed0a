import { yupResolver } from "@hookform/resolvers/yup";
import { emailInputSchema } from "@solewright/domain";
import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  bindEnterKey,
  Button,
  FormTextField,
  Notice,
  SubmissionNotice,
  TextButton,
  useFormSubmission,
} from "../../../components";
import { space } from "../../../theme/tokens";
import { useOpenPrivacyPage } from "../hooks/use-open-privacy-page";
import { SignInLayout } from "./sign-in-layout";

interface EmailStepProps {
  readonly initialEmail: string;
  readonly hasSessionExpired: boolean;
  readonly onSubmit: (email: string) => Promise<void>;
}

function LegalFooter(): ReactElement {
  const { t } = useTranslation(["signIn", "common"]);
  const openPrivacyPage = useOpenPrivacyPage();
  return (
    <View style={styles.footer}>
      <AppText variant="secondary" color="muted" isCentered>
        {t("common:noMedicalAdvice")}
      </AppText>
      <TextButton
        role="link"
        label={t("privacy")}
        isUnderlined
        onPress={openPrivacyPage}
      />
    </View>
  );
}

export function EmailStep({
  initialEmail,
  hasSessionExpired,
  onSubmit,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation("signIn");
  const form = useForm({
    resolver: yupResolver(emailInputSchema),
    defaultValues: { email: initialEmail },
  });
  const submission = useFormSubmission(form, ({ email }) => onSubmit(email));

  return (
    <SignInLayout
      hasHero
      title={t("email.title")}
      description={t("email.description")}
      footer={<LegalFooter />}
    >
      {hasSessionExpired && (
        <Notice tone="warning" message={t("email.sessionExpired")} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t("email.label")}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...bindEnterKey("send", submission.submitForm)}
      />
      <SubmissionNotice failureMessage={submission.failureMessage} />
      <Button
        label={t("email.submit")}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", paddingBottom: space.sm },
});
