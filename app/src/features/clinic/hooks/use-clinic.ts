import {
  ServiceError,
  type Clinic,
  type ClinicInput,
} from "@solewright/domain";
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";

/** Stays pending for a user without a clinic. */
export function useClinic(): UseQueryResult<Clinic> {
  const { api } = useSession();
  const { clinicId } = useCurrentUser();
  return useQuery({
    queryKey: ["clinic", clinicId],
    queryFn: clinicId === null ? skipToken : () => api.getClinic(clinicId),
  });
}

/** The navigator leaves Clinic setup as soon as the user has a `clinicId`. */
export function useCreateClinic(): UseMutationResult<
  Clinic,
  Error,
  ClinicInput
> {
  const { api, queryClient, userStore, refreshUser } = useSession();
  return useMutation({
    mutationFn: (input) => api.createClinic(input),
    onSuccess(clinic) {
      queryClient.setQueryData(["clinic", clinic.id], clinic);
      userStore.setState({ clinicId: clinic.id });
    },
    // If only the reply was lost, the clinic exists and the server refuses a second one.
    onError: () => Promise.allSettled([refreshUser()]),
  });
}

export function useUpdateClinic(): UseMutationResult<
  Clinic,
  Error,
  Partial<ClinicInput>
> {
  const { api, queryClient } = useSession();
  const { clinicId } = useCurrentUser();
  return useMutation({
    mutationFn(changes) {
      if (clinicId === null) throw new ServiceError("clinic_required");
      return api.updateClinic(clinicId, changes);
    },
    onSuccess: (clinic) =>
      queryClient.setQueryData(["clinic", clinic.id], clinic),
  });
}
