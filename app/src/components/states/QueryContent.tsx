import { ServiceError } from "@solewright/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "../../core/i18n/error-messages";
import { FailureMessage } from "./FailureMessage";
import { Notice } from "./Notice";
import { SkeletonRows } from "./SkeletonRows";
import { StateMessage } from "./StateMessage";

type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  "data" | "error" | "isPaused"
> & { readonly refetch: () => unknown };

interface QueryContentProps<Data> {
  readonly query: QueryState<Data>;
  readonly skeleton?: ReactNode;
  readonly children: (data: Data) => ReactNode;
}

/** Offers a retry when the last known data is showing because a refetch failed. */
export function RefetchFailureNotice({
  query,
}: {
  readonly query: QueryState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (query.data === undefined || !query.error || query.isPaused) return null;
  return (
    <Notice
      tone="warning"
      message={t("failure.stale", { reason: describeError(query.error) })}
      action={{ label: t("retry"), onPress: query.refetch }}
    />
  );
}

/** Renders a query's data, or its loading, offline or error state. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = query;
  const isGone = error instanceof ServiceError && error.status === 404;

  if (data !== undefined && !isGone) return children(data);
  if (isPaused)
    return (
      <StateMessage
        icon={WifiOff}
        tone="warning"
        title={t("offline.title")}
        message={t("offline.notLoaded")}
      />
    );
  if (error) return <FailureMessage error={error} onRetry={refetch} />;
  return skeleton;
}
