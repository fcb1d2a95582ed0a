import {
  matchesSearchTerms,
  OPEN_STATUSES,
  toSearchKey,
  toSearchTerms,
  type OrderCounts,
  type OrderFilter,
  type PlacedStatus,
} from "@solewright/domain";
import type { Draft } from "../../../core/drafts";
import { i18n } from "../../../core/i18n/i18n";
import { formatStatus } from "./order-formats";

export type FilterName = "all" | "open" | "unread" | PlacedStatus;
export type CountsByFilter = Readonly<Partial<Record<FilterName, number>>>;

export function toOrderFilter(filterName: FilterName): OrderFilter {
  switch (filterName) {
    case "all":
      return {};
    case "open":
      return { status: OPEN_STATUSES };
    case "unread":
      return { unread: true };
    default:
      return { status: [filterName] };
  }
}

export function formatFilterName(filterName: FilterName): string {
  return filterName === "all" ||
    filterName === "open" ||
    filterName === "unread"
    ? i18n.t(`filter.${filterName}`, { ns: "orders" })
    : formatStatus(filterName);
}

export function getCountsByFilter({
  submitted,
  inProduction,
  unread,
}: OrderCounts): CountsByFilter {
  return {
    open: submitted + inProduction,
    submitted,
    in_production: inProduction,
    unread,
  };
}

export function searchDrafts(drafts: readonly Draft[], text: string): Draft[] {
  const terms = toSearchTerms(text);
  return drafts.filter(({ patient }) =>
    matchesSearchTerms(toSearchKey(patient?.fullName ?? ""), terms),
  );
}
