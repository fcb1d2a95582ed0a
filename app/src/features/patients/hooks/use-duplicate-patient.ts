import type { PatientFields } from "@solewright/domain";
import { useUnsentPatients, type DraftPatient } from "../../../core/drafts";
import { hasSameIdentity } from "../domain/patient-matching";
import { usePatientSearch } from "./use-patient-search";

/** Another patient with the entered name and date of birth, on the server or not yet sent. */
export function useDuplicatePatient(
  entered: Pick<PatientFields, "fullName" | "dateOfBirth">,
  ownId: string | undefined,
): DraftPatient | undefined {
  const { patients } = usePatientSearch(entered.fullName);
  const unsentPatients = useUnsentPatients();
  return [...patients, ...unsentPatients].find(
    (patient) => patient.id !== ownId && hasSameIdentity(patient, entered),
  );
}
