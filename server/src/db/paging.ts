import type { Page } from "@solewright/domain";

interface PageMapping<Row, Item> {
  readonly toItem: (row: Row) => Item;
  readonly toCursor: (row: Row) => string;
}

/** `rows` comes from a query for `limit + 1` rows: the extra one shows that a next page exists. */
export function toPage<Row, Item>(
  rows: readonly Row[],
  limit: number,
  { toItem, toCursor }: PageMapping<Row, Item>,
): Page<Item> {
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: rows.length > limit ? toCursor(rows[limit - 1]) : null,
  };
}

export function toSinglePage<Item>(items: readonly Item[]): Page<Item> {
  return { items, nextCursor: null };
}
