import { array, type ArraySchema, type ISchema } from "yup";
import { LIMITS } from "../limits";

/** yup validates every item even after `max` has failed, so it gets just one too many. */
function truncateList(value: unknown): unknown {
  return Array.isArray(value) ? value.slice(0, LIMITS.listLength + 1) : value;
}

/** `toArray` converts the input before its length is checked. */
export function createListSchema<Item>(
  itemSchema: ISchema<Item>,
  toArray = (value: unknown): unknown => value,
): ArraySchema<Item[] | undefined, object> {
  return array<object, Item>(itemSchema)
    .transform(toArray)
    .transform(truncateList)
    .max(LIMITS.listLength);
}

function removeDuplicates(value: unknown): unknown {
  return Array.isArray(value) ? [...new Set<unknown>(value)] : value;
}

/** An array without duplicates, empty by default. */
export function createSetSchema<Item>(
  itemSchema: ISchema<Item>,
): ArraySchema<Item[] | undefined, object, never[], "d"> {
  return createListSchema(itemSchema, removeDuplicates).default([]);
}
