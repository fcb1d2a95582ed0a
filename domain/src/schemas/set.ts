import { array, type ArraySchema, type ISchema } from "yup";

/** An array without duplicates, empty by default. */
export function createSetSchema<Item>(
  itemSchema: ISchema<Item>,
): ArraySchema<Item[] | undefined, object, never[], "d"> {
  return array<object, Item>(itemSchema)
    .transform((value: unknown) =>
      Array.isArray(value) ? [...new Set<unknown>(value)] : value,
    )
    .default([]);
}
