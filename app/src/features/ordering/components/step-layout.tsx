import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  IconButton,
  PageLayout,
  showSuccess,
  StepProgress,
  TopBar,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useHasDraftSaveFailure } from "../../../core/drafts";
import { STEPS_BY_CHANNEL } from "../domain/steps";
import { isDraftUntouched } from "../domain/prefilled-draft";
import { useStep } from "../hooks/use-step";
import { useStepNavigation } from "../hooks/use-step-navigation";
import { SaveFailureBanner } from "./save-failure-banner";

interface StepLayoutProps {
  /** Pinned under the progress bar. */
  readonly toolbar?: ReactNode;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function StepLayout({
  toolbar,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation(["ordering", "common"]);
  const { drafts } = useSession();
  const { channel, draft, step, isEditing } = useStep();
  const { openPreviousStep, closeWizard } = useStepNavigation();
  const hasSaveFailure = useHasDraftSaveFailure();

  const steps = STEPS_BY_CHANNEL[channel];
  const progress = { step: steps.indexOf(step) + 1, stepCount: steps.length };
  const patientName =
    channel === "clinic" ? draft.patient?.fullName : undefined;

  function handleClose(): void {
    if (!hasSaveFailure && !isDraftUntouched(drafts, draft.id))
      showSuccess(t(`draft.saved.${channel}`));
    closeWizard();
  }

  return (
    <PageLayout
      offlineMessage={t(
        hasSaveFailure ? "common:offline.title" : "common:offline.draftSaved",
      )}
      header={
        <>
          <TopBar
            title={t(`steps.${channel}.${step}`)}
            subtitle={patientName}
            subtitleSuffix={t("common:stepProgress", progress)}
            onBack={
              progress.step > 1 || isEditing ? openPreviousStep : undefined
            }
            action={
              <IconButton
                icon={X}
                label={t("common:close")}
                onPress={handleClose}
              />
            }
          />
          <StepProgress {...progress} />
          {toolbar}
        </>
      }
      footer={footer}
    >
      {hasSaveFailure && <SaveFailureBanner />}
      {children}
    </PageLayout>
  );
}
