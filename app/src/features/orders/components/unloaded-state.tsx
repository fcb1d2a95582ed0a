import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { QueryContent } from "../../../components";

interface UnloadedStateProps {
  readonly query: Pick<UseQueryResult, "error" | "isPaused" | "refetch">;
}

/** The loading, offline or error state of a query whose current data must not be shown. */
export function UnloadedState({
  query: { error, isPaused, refetch },
}: UnloadedStateProps): ReactElement {
  return (
    <QueryContent query={{ data: undefined, error, isPaused, refetch }}>
      {() => null}
    </QueryContent>
  );
}
