import type { Clinic, ClinicInput } from "@solewright/domain";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useSession } from "../../../core/auth/use-session";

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
