import { yupResolver } from "@hookform/resolvers/yup";
import { CONSENT_VERSION } from "@solewright/domain";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  AppText,
  Button,
  layoutStyles,
  PageLayout,
  ScrollBody,
  SubmissionNotice,
  TitleBar,
  useFormSubmission,
} from "../../../components";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import type { RootScreenProps } from "../../../core/routes";
import { ConsentFields } from "../components/consent-fields";
import { createConsentSchema, NO_CONSENT } from "../domain/consent-form";

export function ConsentScreen({
  navigation,
}: RootScreenProps<"Consent">): ReactElement {
  const { t } = useTranslation(["signIn", "common"]);
  const { api, userStore } = useSession();
  const { role, email } = useCurrentUser();
  const form = useForm({
    resolver: yupResolver(createConsentSchema(role)),
    defaultValues: NO_CONSENT,
  });
  const submission = useFormSubmission(form, async () => {
    userStore.setState(await api.recordConsent(CONSENT_VERSION));
  });

  return (
    <PageLayout
      offlineMessage={t("common:offline.needsConnection")}
      header={
        <TitleBar
          overline={email}
          title={t("consent.title")}
          onOpenSettings={() => navigation.navigate("Settings")}
        />
      }
      footer={
        <>
          <SubmissionNotice failureMessage={submission.failureMessage} />
          <Button
            label={t("continue")}
            isBusy={submission.isSubmitting}
            onPress={submission.submitForm}
            style={layoutStyles.grow}
          />
        </>
      }
    >
      <ScrollBody>
        <AppText variant="lead">{t("consent.description")}</AppText>
        <FormProvider {...form}>
          <ConsentFields role={role} />
        </FormProvider>
      </ScrollBody>
    </PageLayout>
  );
}
