import { PRODUCTS, type OrderLine, type Product } from "@solewright/domain";

export function getPairCount(
  lines: readonly OrderLine[],
  product: Product,
): number {
  return lines.find((line) => line.product === product)?.quantity ?? 0;
}

/** Returns the lines in catalog order. A `pairCount` of 0 removes the product. */
export function setPairCount(
  lines: readonly OrderLine[],
  changedProduct: Product,
  pairCount: number,
): OrderLine[] {
  return PRODUCTS.map((product) => ({
    product,
    quantity:
      product === changedProduct ? pairCount : getPairCount(lines, product),
  })).filter(({ quantity }) => quantity > 0);
}
