import { useNavigationState } from "@react-navigation/native";
import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  type ComponentType,
  type ReactElement,
} from "react";
import { useSession } from "../../../core/auth/use-session";
import {
  useDraft,
  type Draft,
  type DraftEdit,
  type DraftStep,
} from "../../../core/drafts";
import type { WizardScreenProps } from "../../../core/wizard-routes";
import { PlacedMessage } from "../components/placed-message";
import { resolveStep } from "../domain/steps";
import { useChannel } from "../hooks/use-channel";
import { StepProvider } from "../hooks/use-step";
import { usePendingStepPush } from "../hooks/use-step-stack";
import { DetailsStep } from "./details-step";
import { PatientStep } from "./patient-step";
import { PhotosStep } from "./photos-step";
import { PrescriptionStep } from "./prescription-step";
import { ProductsStep } from "./products-step";
import { ReviewStep } from "./review-step";
import { ScanStep } from "./scan-step";
import { ShippingStep } from "./shipping-step";

const COMPONENTS_BY_STEP: Readonly<Record<DraftStep, ComponentType>> = {
  patient: PatientStep,
  photos: PhotosStep,
  scan: ScanStep,
  details: DetailsStep,
  prescription: PrescriptionStep,
  products: ProductsStep,
  shipping: ShippingStep,
  review: ReviewStep,
};

interface StepContentProps {
  readonly draftId: string;
  readonly draft: Draft | undefined;
  readonly step: DraftStep;
  readonly isEditing: boolean;
}

const StepContent = memo(function StepContent({
  draftId,
  draft,
  step: requestedStep,
  isEditing,
}: StepContentProps) {
  const { drafts } = useSession();
  const channel = useChannel();
  const editDraft = useCallback(
    (edit: DraftEdit) =>
      drafts.updateDraft(draftId, {
        ...edit,
        wizard: { ...edit.wizard, isPristine: false },
      }),
    [draftId, drafts],
  );
  if (!draft) return <PlacedMessage draftId={draftId} />;

  const step = resolveStep(channel, draft, requestedStep);
  const StepComponent = COMPONENTS_BY_STEP[step];
  return (
    <StepProvider value={{ channel, draft, step, isEditing, editDraft }}>
      <StepComponent />
    </StepProvider>
  );
});

export function StepScreen({
  route,
}: WizardScreenProps<"Step" | "EditStep">): ReactElement | null {
  const { draftId, step } = route.params;
  const { drafts } = useSession();
  const isEditing = route.name === "EditStep";
  const isResuming = usePendingStepPush(draftId);
  const depth = useNavigationState(
    ({ index, routes }) =>
      index - routes.findIndex(({ key }) => key === route.key),
  );

  const isCurrent = depth === 0 && !isResuming;
  useEffect(() => {
    const isSaved = drafts.getDraft(draftId)?.step === step;
    if (isCurrent && !isEditing && !isSaved)
      drafts.updateDraft(draftId, { step });
  }, [draftId, drafts, isCurrent, isEditing, step]);

  // A back swipe reveals only the screen directly beneath. Deeper ones stay unmounted,
  // so they cost nothing per keystroke and their forms never hold stale values.
  const canBeVisible = depth <= 1 && !isResuming;
  const isPreloaded = useDeferredValue(canBeVisible, false) && canBeVisible;
  // The covered step follows the draft in the background, so it delays no tap or keystroke.
  const draft = useDraft(draftId);
  const deferredDraft = useDeferredValue(draft);
  if (!isCurrent && !isPreloaded) return null;
  return (
    <StepContent
      key={draftId}
      draftId={draftId}
      draft={isCurrent ? draft : deferredDraft}
      step={step}
      isEditing={isEditing}
    />
  );
}
