import { toSearchTerms } from "@solewright/domain";

/**
 * One LIKE pattern per search term, longest first. `LIKE ALL` cannot use a
 * trigram index, so queries repeat the first pattern in a plain `LIKE`.
 */
export function toLikePatterns(text: string): string[] {
  return toSearchTerms(text)
    .sort((left, right) => right.length - left.length)
    .map((term) => `%${term.replace(/[\\%_]/g, "\\$&")}%`);
}
