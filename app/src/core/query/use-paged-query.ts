import type { Page } from "@solewright/domain";
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryMeta,
  type StaleTime,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { AppQueryKey } from "./query-keys";

const TRANSIENT_CACHE_TIME_MS = 60_000;

export type PagedQuery<Item> = UseInfiniteQueryResult<readonly Item[]>;

interface PagedQueryOptions<Item> {
  readonly queryKey: AppQueryKey;
  readonly fetchPage: (cursor: string | null) => Promise<Page<Item>>;
  readonly meta?: QueryMeta;
  readonly enabled?: boolean;
  readonly staleTime?: StaleTime;
}

function flattenPages<Item>({
  pages,
}: InfiniteData<Page<Item>>): readonly Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A cursor-paged list. The previous rows stay on screen while a changed filter loads. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    ...(options.meta?.isTransient && { gcTime: TRANSIENT_CACHE_TIME_MS }),
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
  });
}
