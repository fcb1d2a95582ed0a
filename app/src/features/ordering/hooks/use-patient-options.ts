import type { Patient } from "@solewright/domain";
import { useState } from "react";
import { useUnsentPatients, type DraftPatient } from "../../../core/drafts";
import type { PagedQuery } from "../../../core/query/use-paged-query";
import { filterPatientsByName, usePatientSearch } from "../../patients";
import { useStep } from "./use-step";

interface PatientOptions {
  readonly query: PagedQuery<Patient>;
  readonly patients: readonly DraftPatient[];
}

/** Patients that match `searchText`: the selected one, those not yet sent, then the clinic's list. */
export function usePatientOptions(searchText: string): PatientOptions {
  const { patient, problem } = useStep().draft;
  const { query, patients: serverPatients } = usePatientSearch(searchText);
  const unsentPatients = useUnsentPatients();
  // A patient who is chosen on this screen keeps their row, so the list does not shift under a finger.
  const [initialPatientId] = useState(patient?.id);
  const selectedPatients =
    patient && patient.id === initialPatientId && !problem ? [patient] : [];

  const pinnedPatients = new Map(
    filterPatientsByName(
      [...selectedPatients, ...unsentPatients],
      searchText,
    ).map((option) => [option.id, option]),
  );
  return {
    query,
    patients: [
      ...pinnedPatients.values(),
      ...serverPatients.filter(({ id }) => !pinnedPatients.has(id)),
    ],
  };
}
