import { useEffect, useLayoutEffect, type ReactElement } from "react";
import { useSession } from "../../../core/auth/use-session";
import type { Draft } from "../../../core/drafts";
import { useClinic } from "../../clinic";
import { useOwnPatient, usePatientRecord } from "../../patients";
import { getShipAddress, isSameAddress } from "../domain/shipping";
import { DEFAULT_SIZE_SYSTEM } from "../domain/shoe-size-input";
import { useChannel } from "../hooks/use-channel";
import { useIsSubmitUnresolved } from "../hooks/use-order-submit";

interface DraftProps {
  readonly draft: Draft;
}

function FieldDefaults({ draft }: DraftProps): null {
  const { drafts, preferencesStore } = useSession();
  const channel = useChannel();
  const clinicAddress = useClinic().data?.defaultAddress;
  const ownPatient = useOwnPatient().data;

  useLayoutEffect(() => {
    const { fields, wizard } = draft;
    const patient = draft.patient ?? ownPatient ?? null;
    const shipTo =
      fields.shipTo ?? (channel === "clinic" ? "clinic" : "patient");
    const shipAddress = getShipAddress(
      { patient, wizard },
      shipTo,
      clinicAddress,
    );
    const shoeSizeSystem =
      fields.shoeSizeSystem ??
      preferencesStore.getState().shoeSizeSystem ??
      DEFAULT_SIZE_SYSTEM;

    const isCurrent =
      patient === draft.patient &&
      shipTo === fields.shipTo &&
      shoeSizeSystem === fields.shoeSizeSystem &&
      isSameAddress(shipAddress, fields.shipAddress);
    if (isCurrent) return;
    drafts.updateDraft(draft.id, {
      patient: patient ?? undefined,
      fields: { shipTo, shipAddress, shoeSizeSystem },
    });
  }, [channel, clinicAddress, draft, drafts, ownPatient, preferencesStore]);
  return null;
}

function PatientRefresh({
  draft: { id: draftId },
  patientId,
}: DraftProps & { readonly patientId: string }): null {
  const { drafts } = useSession();
  const { data, isFetchedAfterMount, isSuccess } = usePatientRecord(patientId);
  const patient = isFetchedAfterMount && isSuccess ? data : undefined;

  useEffect(() => {
    if (patient) drafts.updateDraft(draftId, { patient });
  }, [draftId, drafts, patient]);
  return null;
}

/**
 * Keeps what the user has not typed in line with the saved records: the patient, the
 * address and the size system. It pauses at Submit, so the order is the one reviewed.
 */
export function DraftDefaults({ draft }: DraftProps): ReactElement | null {
  const { patient } = draft;
  if (useIsSubmitUnresolved(draft)) return null;
  return (
    <>
      <FieldDefaults draft={draft} />
      {patient && !patient.isNew && (
        <PatientRefresh key={patient.id} draft={draft} patientId={patient.id} />
      )}
    </>
  );
}
