import { toSearchTerms } from "@solewright/domain";

/** One LIKE pattern per search term, longest first. */
export function toLikePatterns(text: string): string[] {
  return toSearchTerms(text)
    .sort((left, right) => right.length - left.length)
    .map((term) => `%${term.replace(/[\\%_]/g, "\\$&")}%`);
}

/**
 * SQL that is true when `column` matches every pattern in the array `parameter`.
 * `LIKE ALL` cannot use a trigram index, so the two longest patterns stand alone.
 */
export function buildSearchCondition(
  column: string,
  parameter: `$${number}`,
): string {
  return `(cardinality(${parameter}::text[]) = 0 OR (
    ${column} LIKE ${parameter}[1]
    AND (cardinality(${parameter}) < 2 OR ${column} LIKE ${parameter}[2])
    AND (cardinality(${parameter}) < 3 OR ${column} LIKE ALL (${parameter}[3:]))
  ))`;
}
