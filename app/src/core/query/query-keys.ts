/** The first element of every query key. Each group is stored in its own document. */
export const QUERY_GROUPS = [
  "order",
  "order-list",
  "order-counts",
  "patient",
  "patient-list",
  "clinic",
  "prescription-texts",
  "lab-profile",
  "team",
  "invitations",
  "image-uri",
] as const;
export type QueryGroup = (typeof QUERY_GROUPS)[number];

export type AppQueryKey = readonly [QueryGroup, ...(readonly unknown[])];

interface AppQueryMeta extends Record<string, unknown> {
  /** Keeps the result, such as that of a search, out of the offline cache. */
  readonly isTransient?: boolean;
  /** Stores only the first page of a paged query. */
  readonly storesFirstPageOnly?: boolean;
}

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: AppQueryKey;
    queryMeta: AppQueryMeta;
  }
}
