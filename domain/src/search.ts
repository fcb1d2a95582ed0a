import type { Order } from "./order-records";
import type { OrderFilter } from "./queries";
import { normalizeDigits, removeInvisibleCharacters } from "./text";

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Readonly<Record<string, string>> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ς: "σ",
  // Persian and Arabic keyboards type different code points for yeh and kaf.
  "\u06cc": "\u064a",
  "\u06a9": "\u0643",
};
const FOLDED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join("")}]`,
  "g",
);
const APOSTROPHES = /['‘’ʻʼ`´＇]/g;
// Accents, then the optional vowel marks of Hebrew and of Arabic.
const DIACRITICS = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
const WORD_SEPARATORS = /[\s\-‐–—.,"“”„]+/g;

/** Folds case, diacritics and punctuation. The server stores these keys, so a change needs a migration. */
export function toSearchKey(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(APOSTROPHES, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(DIACRITICS, "")
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter])
    .replace(WORD_SEPARATORS, " ")
    .trim()
    .normalize("NFC");
}

/** A record matches when its search key contains every term. */
export function toSearchTerms(text: string): string[] {
  return toSearchKey(text)
    .split(" ")
    .filter((term) => term !== "");
}

export function matchesSearchTerms(
  searchKey: string,
  terms: readonly string[],
): boolean {
  return terms.every((term) => searchKey.includes(term));
}

export function formatOrderNumber(sequenceNumber: number): string {
  return `ORD-${String(sequenceNumber).padStart(6, "0")}`;
}

/** Reads `ORD-000123`, `Order ORD-000123`, `ord 123`, `#123` or `123`. */
export function parseOrderNumber(text: string): number | null {
  const match = /^(?:order|ord|[\s#\-‐–—])*(\d{1,15})[.,]?$/i.exec(
    normalizeDigits(text),
  );
  return match ? Number(match[1]) : null;
}

/**
 * The in-memory form of the server's order filter. The clinic name is searched
 * only for the lab: in a clinic it would match every order.
 */
export function matchesOrderFilter(
  order: Order,
  { status, patientId, unread, text = "" }: OrderFilter,
  { searchesClinicName }: { readonly searchesClinicName: boolean },
): boolean {
  const matchesStatus = status?.length
    ? status.includes(order.status)
    : order.status !== "draft";
  const sequenceNumber = parseOrderNumber(text);
  const names = [order.patientName, searchesClinicName ? order.clinicName : ""];
  const matchesText =
    sequenceNumber === null
      ? matchesSearchTerms(toSearchKey(names.join(" ")), toSearchTerms(text))
      : order.number === formatOrderNumber(sequenceNumber);

  return (
    matchesStatus &&
    matchesText &&
    (!patientId || order.patientId === patientId) &&
    (!unread || order.hasUnreadFollowUp)
  );
}
