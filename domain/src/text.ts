// PostgreSQL rejects NUL, and iOS dictation leaves U+FFFC behind.
// eslint-disable-next-line no-control-regex
const DISCARDED_CHARACTERS = /[\u0000\ufffc]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
// Zero-width and direction marks, which text picks up when copied from mail and chat apps.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
// Arabic-Indic, Persian and Devanagari digits.
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const DEVANAGARI_ZERO = 0x0966;

/** Makes `text` storable, keeping its whitespace. A lone surrogate becomes U+FFFD. */
export function sanitizeText(text: string): string {
  return text
    .replace(SURROGATES, (match) => (match.length === 2 ? match : "\ufffd"))
    .replace(DISCARDED_CHARACTERS, "");
}

function removeInvisibleCharacters(text: string): string {
  return sanitizeText(text).replace(INVISIBLE_CHARACTERS, "").trim();
}

export function isBlankText(text: string): boolean {
  return removeInvisibleCharacters(text) === "";
}

/** Sanitizes a single-line value and collapses its whitespace. */
export function normalizeLine(text: string): string {
  return isBlankText(text)
    ? ""
    : sanitizeText(text).replace(/\s+/g, " ").trim().normalize("NFC");
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Also accepts an address copied as `Name <address>` or as a mailto link. */
export function normalizeEmail(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/^[^<>@\r\n]*<([^<>]+)>$/, "$1")
    .replace(/^mailto:/i, "")
    .toLowerCase();
}

/** Converts typed digits and separators of other scripts to ASCII. */
export function normalizeDigits(text: string): string {
  return removeInvisibleCharacters(text.normalize("NFKC"))
    .replace(NON_LATIN_DIGITS, (digit) => {
      const codePoint = digit.charCodeAt(0);
      return String(
        codePoint >= DEVANAGARI_ZERO
          ? codePoint - DEVANAGARI_ZERO
          : codePoint % 16,
      );
    })
    .replace(/\u066b/g, ".")
    .replace(/\u066c/g, " ");
}

export function normalizeSignInCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, "");
}

/** Parses a small positive number such as `42.5`, `42,5`, `42½` or `42 1/2`. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeDigits(
    text.replace(/\s*½|\s+1\/2/, ".5"),
  ).replace(",", ".");
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(normalized)
    ? Number(normalized)
    : null;
}
