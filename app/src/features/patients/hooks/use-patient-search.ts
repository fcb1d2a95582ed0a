import { toSearchKey, type Patient } from "@solewright/domain";
import { useMemo } from "react";
import { useDebouncedValue } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
import {
  usePagedQuery,
  type PagedQuery,
} from "../../../core/query/use-paged-query";
import { filterPatientsByName } from "../domain/patient-matching";
import { usePatientDirectory } from "./use-patient-directory";

/** The `query` and `items` of a `PagedList`. */
interface PatientSearch {
  readonly query: PagedQuery<Patient>;
  readonly patients: readonly Patient[];
}

/**
 * Answers each keystroke from the device's directory, then from the server,
 * which also knows the patients that colleagues have added since.
 */
export function usePatientSearch(text: string): PatientSearch {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const searchKey = toSearchKey(text);
  const debouncedKey = useDebouncedValue(searchKey);

  const directory = usePatientDirectory();
  const directoryMatches = useMemo(
    () => directory.data && filterPatientsByName(directory.data, searchKey),
    [directory.data, searchKey],
  );
  const serverSearch = usePagedQuery({
    queryKey: ["patient-list", "search", debouncedKey],
    fetchPage: (cursor) => api.listPatients({ cursor, text: debouncedKey }),
    meta: { isTransient: true },
  });

  const hasServerAnswer =
    isOnline &&
    debouncedKey === searchKey &&
    serverSearch.isSuccess &&
    !serverSearch.isPlaceholderData;
  return directoryMatches && !hasServerAnswer
    ? { query: directory, patients: directoryMatches }
    : { query: serverSearch, patients: serverSearch.data ?? [] };
}
