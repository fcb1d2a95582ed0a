import {
  matchesSearchTerms,
  toSearchKey,
  toSearchTerms,
  type Patient,
} from "@solewright/domain";
import { useUnsentPatients, type DraftPatient } from "../../../core/drafts";
import type { PagedQuery } from "../../../core/query/use-paged-query";
import { usePatientSearch } from "../../patients";
import { useStep } from "./use-step";

interface PatientOptions {
  readonly query: PagedQuery<Patient>;
  readonly patients: readonly DraftPatient[];
}

/** Patients that match `searchText`: the selected one, those not yet sent, then the clinic's list. */
export function usePatientOptions(searchText: string): PatientOptions {
  const { draft } = useStep();
  const { query, patients: serverPatients } = usePatientSearch(searchText);
  const unsentPatients = useUnsentPatients();
  const selectedPatients =
    draft.patient && !draft.problem ? [draft.patient] : [];

  const terms = toSearchTerms(searchText);
  const pinnedPatients = new Map(
    [...selectedPatients, ...unsentPatients]
      .filter(({ fullName }) =>
        matchesSearchTerms(toSearchKey(fullName), terms),
      )
      .map((patient) => [patient.id, patient]),
  );
  return {
    query,
    patients: [
      ...pinnedPatients.values(),
      ...serverPatients.filter(({ id }) => !pinnedPatients.has(id)),
    ],
  };
}
