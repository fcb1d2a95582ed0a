import {
  sanitizeText,
  ServiceError,
  type PrescriptionText,
} from "@solewright/domain";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { v5 as createNameBasedUuid } from "uuid";
import { useCurrentUser, useSession } from "../../../core/auth/use-session";
import { refreshQueries } from "../../../core/query/query-client";

const QUERY_KEY = ["prescription-texts"] as const;

/** Stays pending for a user without a clinic. */
export function usePrescriptionTexts(): UseQueryResult<
  readonly PrescriptionText[]
> {
  const { api } = useSession();
  const { clinicId } = useCurrentUser();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.listPrescriptionTexts(),
    enabled: clinicId !== null,
  });
}

/** The id derives from the text, so saving it again after a lost reply adds no copy. */
export function useAddPrescriptionText(): UseMutationResult<
  PrescriptionText,
  Error,
  string
> {
  const { api, queryClient } = useSession();
  const { clinicId } = useCurrentUser();
  return useMutation({
    mutationFn(enteredText) {
      if (clinicId === null) throw new ServiceError("clinic_required");
      const text = sanitizeText(enteredText).trim();
      return api.savePrescriptionText({
        id: createNameBasedUuid(text, clinicId),
        text,
      });
    },
    onSuccess: () => void refreshQueries(queryClient, QUERY_KEY),
  });
}

export function useRemovePrescriptionText(): UseMutationResult<
  void,
  Error,
  string
> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (textId) => api.deletePrescriptionText(textId),
    onSettled: () => void refreshQueries(queryClient, QUERY_KEY),
  });
}
