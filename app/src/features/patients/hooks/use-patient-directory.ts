import { LIMITS, type Patient } from "@solewright/domain";
import { useEffect } from "react";
import { useSession } from "../../../core/auth/use-session";
import {
  usePagedQuery,
  type PagedQuery,
} from "../../../core/query/use-paged-query";

function useDirectoryQuery(enabled: boolean): PagedQuery<Patient> {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: ["patient-list", "directory"],
    fetchPage: (cursor) =>
      api.listPatients({ cursor, limit: LIMITS.maxPageSize }),
    enabled,
    // The live connection already invalidates it on each return to the foreground.
    staleTime: Infinity,
  });
}

/** The device's copy of the clinic's patients. Reading it starts no download. */
export function usePatientDirectory(): PagedQuery<Patient> {
  return useDirectoryQuery(false);
}

/** Downloads every page of the directory, and again whenever it is invalidated. */
export function useDirectoryDownload(isEnabled: boolean): void {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } =
    useDirectoryQuery(isEnabled);
  const canFetchNextPage =
    isEnabled && hasNextPage && fetchStatus === "idle" && !isError;

  useEffect(() => {
    if (canFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [data, canFetchNextPage, fetchNextPage]);
}
