import { ServiceError, type Page } from "@solewright/domain";

/** Refuses a resend whose `input` differs from the `stored` row with the same id. */
export function assertSameContent<Input extends object>(
  stored: Record<keyof Input, unknown>,
  input: Input,
): void {
  const keys = Object.keys(input) as (keyof Input)[];
  if (
    keys.some(
      (key) => JSON.stringify(stored[key]) !== JSON.stringify(input[key]),
    )
  ) {
    throw new ServiceError("id_conflict");
  }
}

interface PageOptions<Item> {
  readonly cursor?: string | null;
  readonly limit: number;
  /** Unique per item. The last item's key is the next cursor. */
  readonly getSortKey: (item: Item) => string;
  readonly isDescending?: boolean;
}

export function selectPage<Item>(
  items: readonly Item[],
  { cursor, limit, getSortKey, isDescending }: PageOptions<Item>,
): Page<Item> {
  const isAfter = (key: string, otherKey: string): boolean =>
    isDescending ? key < otherKey : key > otherKey;
  const remaining = items
    .filter((item) => !cursor || isAfter(getSortKey(item), cursor))
    .sort((left, right) =>
      isAfter(getSortKey(left), getSortKey(right)) ? 1 : -1,
    );
  return {
    items: remaining.slice(0, limit),
    nextCursor:
      remaining.length > limit ? getSortKey(remaining[limit - 1]) : null,
  };
}
