import { parseOrderNumber, type Order } from "@solewright/domain";

type Numbered = Pick<Order, "number">;

function getSequenceNumber({ number }: Numbered): number {
  return parseOrderNumber(number ?? "") ?? 0;
}

/** Adds `order` to `sortedOrders` at the index that its number gives it. */
export function insertByNumber<Item extends Numbered>(
  sortedOrders: readonly Item[],
  order: Item,
  { isOldestFirst }: { readonly isOldestFirst: boolean },
): Item[] {
  const sequenceNumber = getSequenceNumber(order);
  const index = sortedOrders.findIndex(
    (other) => getSequenceNumber(other) > sequenceNumber === isOldestFirst,
  );
  return index === -1
    ? [...sortedOrders, order]
    : [...sortedOrders.slice(0, index), order, ...sortedOrders.slice(index)];
}
