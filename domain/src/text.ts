// PostgreSQL rejects NUL, and iOS dictation leaves U+FFFC behind.
// eslint-disable-next-line no-control-regex
const DISCARDED_CHARACTERS = /[\u0000\ufffc]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
// Control characters other than whitespace, such as a barcode scanner's group separator.
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0001-\u0008\u000e-\u001f\u007f-\u009f]/g;
// Zero-width and direction marks, which text picks up when copied from contacts, mail and chat apps.
const FORMAT_CHARACTERS =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Also invisible, but part of the spelling of emoji and of Persian and Indic names.
const JOINERS = /[\u200c\u200d]/g;
// Arabic-Indic, Persian, Devanagari, Bengali and Burmese, which number pads offer by default.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x1040];

const ADDRESS_AFTER_NAME = /^[^<>@\r\n]*<([^<>]+)>$/;
// Mail apps write `ann@example.com <ann@example.com>` for a sender with no name.
const REPEATED_ADDRESS = /^"?([^\s"<>]+)"? ?<(?:mailto:)?\1>$/;

/** Makes `text` storable, keeping its whitespace. A lone surrogate becomes U+FFFD. */
export function sanitizeText(text: string): string {
  return text
    .replace(SURROGATES, (match) => (match.length === 2 ? match : "\ufffd"))
    .replace(DISCARDED_CHARACTERS, "");
}

function removeFormatting(text: string): string {
  return sanitizeText(text)
    .replace(CONTROL_CHARACTERS, "")
    .replace(FORMAT_CHARACTERS, "");
}

export function removeInvisibleCharacters(text: string): string {
  return removeFormatting(text).replace(JOINERS, "").trim();
}

export function isBlankText(text: string): boolean {
  return removeInvisibleCharacters(text) === "";
}

/** Removes control and format characters from a single-line value and collapses its whitespace. */
export function normalizeLine(text: string): string {
  return isBlankText(text)
    ? ""
    : removeFormatting(text).replace(/\s+/g, " ").trim().normalize("NFC");
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Also accepts an address copied from a sentence, a mail header or a mailto link, but never picks one of several. */
export function normalizeEmail(text: string): string {
  return removeInvisibleCharacters(text.normalize("NFKC"))
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[.,;]$/, "")
    .replace(ADDRESS_AFTER_NAME, "$1")
    .replace(REPEATED_ADDRESS, "$1")
    .replace(/^mailto:([^?]*)(?:\?.*)?$/, "$1");
}

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find(
    (zero) => codePoint >= zero && codePoint <= zero + 9,
  );
  return zeroCodePoint ? String(codePoint - zeroCodePoint) : character;
}

/** Converts typed digits and separators of other scripts to ASCII. */
export function normalizeDigits(text: string): string {
  return removeInvisibleCharacters(text.normalize("NFKC"))
    .replace(/[\u0080-\uffff]/g, toAsciiDigit)
    .replace(/\u066b/g, ".")
    .replace(/\u066c/g, " ");
}

export function normalizeSignInCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, "");
}

/** Parses a small positive number such as `42.5`, `42,5`, `42½` or `42 1/2`. */
export function parseDecimal(text: string): number | null {
  // Without the space, NFKC turns `42½` into `421⁄2`.
  const normalized = normalizeDigits(text.replace("½", " ½"))
    .replace(/(?:^|\s+|\b-)1[/⁄]2$/, ".5")
    .replace(",", ".");
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(normalized)
    ? Number(normalized)
    : null;
}
