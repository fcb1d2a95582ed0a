import {
  matchesSearchTerms,
  toSearchKey,
  toSearchTerms,
} from "@solewright/domain";

export interface PickerOption {
  readonly value: string;
  readonly label: string;
  /** Other names that find this option, such as "UK". */
  readonly aliases?: readonly string[];
}

/** Options that match `text`: exact matches, then labels that start with it, then the rest. */
export function searchOptions(
  options: readonly PickerOption[],
  text: string,
): PickerOption[] {
  const searchKey = toSearchKey(text);
  const terms = toSearchTerms(text);
  const exactMatches: PickerOption[] = [];
  const prefixMatches: PickerOption[] = [];
  const otherMatches: PickerOption[] = [];
  for (const option of options) {
    const keys = [option.label, ...(option.aliases ?? [])].map(toSearchKey);
    if (keys.includes(searchKey)) exactMatches.push(option);
    else if (keys[0].startsWith(searchKey)) prefixMatches.push(option);
    else if (matchesSearchTerms(keys.join(" "), terms))
      otherMatches.push(option);
  }
  return [...exactMatches, ...prefixMatches, ...otherMatches];
}
