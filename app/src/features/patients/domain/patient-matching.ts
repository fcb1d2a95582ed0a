import {
  matchesSearchTerms,
  toSearchKey,
  toSearchTerms,
  type PatientFields,
} from "@solewright/domain";

type PatientIdentity = Pick<PatientFields, "fullName" | "dateOfBirth">;

/** Folding thousands of names on every keystroke would drop frames. */
const searchKeys = new WeakMap<PatientIdentity, string>();

function getSearchKey(patient: PatientIdentity): string {
  const searchKey = searchKeys.get(patient) ?? toSearchKey(patient.fullName);
  searchKeys.set(patient, searchKey);
  return searchKey;
}

/** The order of the server's patient list. */
export function compareByName(
  left: PatientIdentity,
  right: PatientIdentity,
): number {
  const leftKey = getSearchKey(left);
  const rightKey = getSearchKey(right);
  if (leftKey === rightKey) return 0;
  return leftKey < rightKey ? -1 : 1;
}

/** The in-memory form of the server's patient search. */
export function filterPatientsByName<Item extends PatientIdentity>(
  patients: readonly Item[],
  text: string,
): readonly Item[] {
  const terms = toSearchTerms(text);
  if (terms.length === 0) return patients;
  return patients.filter((patient) =>
    matchesSearchTerms(getSearchKey(patient), terms),
  );
}

function toSortedName(fullName: string): string {
  return toSearchTerms(fullName).sort().join(" ");
}

/** The same date of birth and the same name, ignoring case, accents and word order. */
export function hasSameIdentity(
  left: PatientIdentity,
  right: PatientIdentity,
): boolean {
  return (
    left.dateOfBirth === right.dateOfBirth &&
    toSortedName(left.fullName) === toSortedName(right.fullName)
  );
}
