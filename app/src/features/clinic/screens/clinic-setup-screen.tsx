import { useIsFocused } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  bindEnterKey,
  Button,
  IconButton,
  layoutStyles,
  PageHeading,
  PageLayout,
  ScrollBody,
  StepProgress,
  SubmissionNotice,
  TopBar,
  useHardwareBack,
} from "../../../components";
import { describeError } from "../../../core/i18n/error-messages";
import type { RootScreenProps } from "../../../core/routes";
import { AddressFields } from "../components/address-fields";
import { ClinicNameField } from "../components/clinic-name-field";
import { ClinicSummary } from "../components/clinic-summary";
import { InvitationHint } from "../components/invitation-hint";
import { ReceivedInvitations } from "../components/received-invitations";
import { SETUP_STEPS, useClinicSetup } from "../hooks/use-clinic-setup";

export function ClinicSetupScreen({
  navigation,
}: RootScreenProps<"ClinicSetup">): ReactElement {
  const { t } = useTranslation(["clinic", "common"]);
  const setup = useClinicSetup();
  const { step, creationError, openStep, submitStep } = setup;
  const stepIndex = SETUP_STEPS.indexOf(step);
  const progress = { step: stepIndex + 1, stepCount: SETUP_STEPS.length };
  const openPreviousStep =
    stepIndex > 0 ? () => openStep(SETUP_STEPS[stepIndex - 1]) : undefined;
  useHardwareBack(useIsFocused() ? openPreviousStep : undefined);

  return (
    <PageLayout
      offlineMessage={t("common:offline.needsConnection")}
      header={
        <>
          <TopBar
            title={t("setup.title")}
            subtitle={t("common:stepProgress", progress)}
            onBack={openPreviousStep}
            action={
              <IconButton
                icon={Settings}
                label={t("common:settings")}
                onPress={() => navigation.navigate("Settings")}
              />
            }
          />
          <StepProgress {...progress} />
        </>
      }
      footer={
        <>
          {creationError && (
            <SubmissionNotice failureMessage={describeError(creationError)} />
          )}
          <Button
            label={step === "confirm" ? t("setup.finish") : t("common:next")}
            isBusy={setup.isCreating}
            onPress={submitStep}
            style={layoutStyles.grow}
          />
        </>
      }
    >
      <ScrollBody key={step}>
        {step === "name" && <ReceivedInvitations />}
        <PageHeading
          title={t(`setup.${step}.heading`)}
          description={t(`setup.${step}.description`)}
        />
        {step === "name" && (
          <>
            <ClinicNameField
              form={setup.nameForm}
              {...bindEnterKey("next", submitStep)}
            />
            <InvitationHint />
          </>
        )}
        {step === "address" && (
          <AddressFields
            form={setup.addressForm}
            autoFocus
            onSubmit={submitStep}
          />
        )}
        {step === "confirm" && (
          <ClinicSummary
            clinic={setup.clinic}
            onEditName={() => openStep("name")}
            onEditAddress={() => openStep("address")}
          />
        )}
      </ScrollBody>
    </PageLayout>
  );
}
