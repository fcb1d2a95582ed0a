import type { Patient } from "@solewright/domain";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import { useSession } from "../../../core/auth/use-session";
import {
  usePagedQuery,
  type PagedQuery,
} from "../../../core/query/use-paged-query";
import {
  fetchDirectory,
  type PatientDirectory,
} from "../domain/patient-directory";

const QUERY_KEY = ["patient-list", "directory"] as const;

type DirectoryData = InfiniteData<PatientDirectory>;

/** The device's copy of the clinic's patients. It is fetched only for a caller that passes `keepsCurrent`. */
export function usePatientDirectory({
  keepsCurrent = false,
} = {}): PagedQuery<Patient> {
  const { api, queryClient } = useSession();
  return usePagedQuery({
    queryKey: QUERY_KEY,
    fetchPage() {
      const previous = queryClient.getQueryData<DirectoryData>(QUERY_KEY);
      return fetchDirectory(api, previous?.pages[0], Date.now());
    },
    enabled: keepsCurrent,
    // The live connection already invalidates it on each return to the foreground.
    staleTime: Infinity,
  });
}

export async function removeFromDirectory(
  queryClient: QueryClient,
  patientId: string,
): Promise<void> {
  // A fetch in flight would merge its changes into a copy that still has the patient.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData<DirectoryData>(QUERY_KEY, (data) => {
    if (!data) return undefined;
    const [directory] = data.pages;
    const items = directory.items.filter(({ id }) => id !== patientId);
    return { ...data, pages: [{ ...directory, items }] };
  });
}
