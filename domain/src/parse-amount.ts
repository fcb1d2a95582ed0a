import type { ValidationKey } from "./english/validation-messages";
import { LIMITS } from "./limits";
import { CURRENCIES, getCurrencyDecimals } from "./money";
import { normalizeDigits } from "./text";

export type ParsedAmount =
  | { readonly amountMinor: number; readonly error?: undefined }
  | { readonly amountMinor?: undefined; readonly error: ValidationKey };

// Receipts put a marker on both sides: $120.00 USD.
const CURRENCY_MARKERS = /^(?:[a-z]{3}|[€£¥₹$])|(?:[a-z]{3}|[€£¥₹$])$/gi;
const CODES_BY_SYMBOL: Readonly<Partial<Record<string, RegExp>>> = {
  "€": /EUR/,
  "£": /GBP|EGP|GIP|FKP|SHP|SSP|SYP/,
  "¥": /JPY|CNY/,
  "₹": /INR/,
  $: /ARS|AUD|BBD|BMD|BND|BSD|BZD|CAD|CLP|COP|CUC|CUP|DOP|FJD|GYD|HKD|JMD|KYD|LRD|MXN|NAD|NZD|SBD|SGD|SRD|TTD|TWD|USD|UYU|XCD/,
};

// Groups of two digits cover Indian notation: 1,20,000.
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([., ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const PLAIN_NUMBER = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const SINGLE_GROUP_OR_THREE_DECIMALS = /^[1-9]\d*([.,])\d{3}$/;

function checkCurrencyMarker(
  marker: string,
  currency: string,
): ValidationKey | null {
  const symbolCodes = CODES_BY_SYMBOL[marker];
  if (marker === currency || symbolCodes?.test(currency)) return null;
  return symbolCodes || CURRENCIES.some(({ code }) => code === marker)
    ? "amountCurrencyMismatch"
    : "amountInvalid";
}

/**
 * `1,200` can be 1200 or 1.2, unless the app itself writes it that way, or it
 * is correctly grouped and the currency has no decimals.
 */
function isAmbiguous(numberText: string, decimals: number): boolean {
  const separator = SINGLE_GROUP_OR_THREE_DECIMALS.exec(numberText)?.[1];
  if (!separator) return false;
  if (decimals === 0) return !GROUPED_NUMBER.test(numberText);
  return !(decimals >= 3 && separator === ".");
}

function splitNumber(
  numberText: string,
  decimals: number,
): { integer: string; fraction: string } | null {
  const grouped = GROUPED_NUMBER.exec(numberText);
  const plain = PLAIN_NUMBER.exec(numberText);
  if (grouped && (!plain || decimals === 0)) {
    return {
      integer: grouped[1].replace(/\D/g, ""),
      fraction: grouped.at(3) ?? "",
    };
  }
  return plain && { integer: plain[1], fraction: plain.at(2) ?? "" };
}

/** Reads an amount as people type it, in either decimal convention, and never guesses. */
export function parseAmount(text: string, currency: string): ParsedAmount {
  const normalized = normalizeDigits(text);
  if (normalized === "") return { error: "amountRequired" };

  for (const marker of normalized.match(CURRENCY_MARKERS) ?? []) {
    const markerError = checkCurrencyMarker(marker.toUpperCase(), currency);
    if (markerError) return { error: markerError };
  }

  const numberText = normalized
    .replace(CURRENCY_MARKERS, "")
    .trim()
    .replace(/['’]/g, " ")
    .replace(/[.,][-–—]$/, "");
  if (/^[-−]/.test(numberText)) return { error: "amountNotPositive" };

  const decimals = getCurrencyDecimals(currency);
  if (isAmbiguous(numberText, decimals)) return { error: "amountAmbiguous" };

  const parts = splitNumber(numberText, decimals);
  if (!parts) return { error: "amountInvalid" };

  const fraction = parts.fraction.replace(/0+$/, "");
  if (fraction.length > decimals) {
    return { error: decimals === 0 ? "amountHasDecimals" : "amountTooPrecise" };
  }

  const amountMinor = Number(parts.integer + fraction.padEnd(decimals, "0"));
  if (amountMinor === 0) return { error: "amountNotPositive" };
  if (amountMinor > LIMITS.amountMinor) return { error: "amountTooLarge" };
  return { amountMinor };
}
