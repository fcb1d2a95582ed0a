import type { OrderDetail, Patient } from "@solewright/domain";
import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  PageLayout,
  QueryContent,
  ScrollBody,
  TopBar,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import type { WizardScreenProps } from "../../../core/wizard-routes";
import { useOrderDetail } from "../../orders";
import { usePatientRecord } from "../../patients";
import { createPrefilledDraft } from "../domain/prefilled-draft";
import { useChannel } from "../hooks/use-channel";
import { useOpenStepStack } from "../hooks/use-step-stack";

interface DraftSources {
  readonly patient?: Patient;
  readonly sourceOrder?: OrderDetail;
}

/** Creates one draft on mount and replaces this route, so that a reload or Back cannot create another. */
function DraftCreator({ patient, sourceOrder }: DraftSources): null {
  const { drafts } = useSession();
  const channel = useChannel();
  const openStepStack = useOpenStepStack();
  const hasCreatedRef = useRef(false);

  const startDraft = useEffectEvent(() => {
    const firstStep = channel === "clinic" && !patient ? "patient" : "photos";
    const step = sourceOrder ? "review" : firstStep;
    openStepStack(
      createPrefilledDraft(drafts, step, patient, sourceOrder),
      step,
    );
  });

  useEffect(() => {
    if (hasCreatedRef.current) return;
    hasCreatedRef.current = true;
    startDraft();
  }, []);
  return null;
}

function PatientLoader({
  patientId,
  sourceOrder,
}: DraftSources & { readonly patientId: string }): ReactElement {
  const query = usePatientRecord(patientId);
  return (
    <QueryContent query={query}>
      {(patient) => (
        <DraftCreator patient={patient} sourceOrder={sourceOrder} />
      )}
    </QueryContent>
  );
}

function SourceOrderLoader({
  orderId,
}: {
  readonly orderId: string;
}): ReactElement {
  const query = useOrderDetail(orderId);
  return (
    <QueryContent query={query}>
      {(order) => (
        <PatientLoader patientId={order.patientId} sourceOrder={order} />
      )}
    </QueryContent>
  );
}

export function NewOrderScreen({
  navigation,
  route,
}: WizardScreenProps<"NewOrder">): ReactElement {
  const { t } = useTranslation();
  const { patientId, sourceOrderId } = route.params ?? {};
  if (!patientId && !sourceOrderId) return <DraftCreator />;

  return (
    <PageLayout
      header={
        <TopBar title={t("tabs.newOrder")} onBack={() => navigation.goBack()} />
      }
    >
      <ScrollBody>
        {sourceOrderId ? (
          <SourceOrderLoader orderId={sourceOrderId} />
        ) : (
          patientId !== undefined && <PatientLoader patientId={patientId} />
        )}
      </ScrollBody>
    </PageLayout>
  );
}
