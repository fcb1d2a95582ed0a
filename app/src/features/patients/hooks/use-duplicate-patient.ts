import type { PatientFields } from "@solewright/domain";
import { useDrafts, type DraftPatient } from "../../../core/drafts";
import { hasSameIdentity } from "../domain/patient-matching";
import { usePatientSearch } from "./use-patient-search";

/** Another patient with the entered name and date of birth, on the server or waiting in a draft. */
export function useDuplicatePatient(
  entered: Pick<PatientFields, "fullName" | "dateOfBirth">,
  ownId: string | undefined,
): DraftPatient | undefined {
  const { patients } = usePatientSearch(entered.fullName);
  const unsentPatients = useDrafts().flatMap(({ patient }) =>
    patient?.isNew ? [patient] : [],
  );
  return [...patients, ...unsentPatients].find(
    (patient) => patient.id !== ownId && hasSameIdentity(patient, entered),
  );
}
