import type { Patient, PatientFields } from "@solewright/domain";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import { refreshPatients } from "../../../core/query/query-client";
import { usePatientDirectory } from "./use-patient-directory";

/** Starts from the device's copy, so that every patient is available offline. */
export function usePatientRecord(patientId: string): UseQueryResult<Patient> {
  const { api } = useSession();
  const { data: clinicPatients = [] } = usePatientDirectory();
  const { data: ownPatient } = useOwnPatient();
  return useQuery({
    queryKey: ["patient", patientId],
    queryFn: () => api.getPatient(patientId),
    initialData: () =>
      [ownPatient, ...clinicPatients].find(
        (patient) => patient?.id === patientId,
      ),
    staleTime: 0,
    meta: { isTransient: true },
  });
}

/** A direct patient's one record. Stays pending for other roles. */
export function useOwnPatient(): UseQueryResult<Patient> {
  const { api } = useSession();
  const { role } = useCurrentUser();
  return useQuery({
    queryKey: ["patient", "own"],
    queryFn: async () => (await api.listPatients({})).items[0],
    enabled: role === "patient",
  });
}

export function useSavePatient(
  patientId: string,
): UseMutationResult<Patient, Error, PatientFields> {
  const { api, queryClient, drafts } = useSession();
  return useMutation({
    mutationFn: (fields) => api.savePatient(patientId, fields),
    onSuccess(patient) {
      queryClient.setQueryData(["patient", patientId], patient);
      void refreshPatients(queryClient);
      for (const draft of drafts.listDrafts()) {
        if (draft.patient?.id === patientId)
          drafts.updateDraft(draft.id, { patient });
      }
    },
  });
}
