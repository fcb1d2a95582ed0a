import currencyCodes from "currency-codes";
import type { Money, Payment } from "./order-records";

export interface Currency {
  readonly code: string;
  readonly name: string;
  readonly decimals: number;
}

// ISO 4217 also lists metals, accounting units, test codes and funds.
const NON_CURRENCY_CODE =
  /^(X(AG|AU|B.|DR|PD|PT|SU|TS|UA|XX)|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly Currency[] = currencyCodes.data
  .filter(({ code }) => !NON_CURRENCY_CODE.test(code))
  .map(({ code, currency, digits }) => ({
    code,
    name: currency,
    decimals: digits,
  }));

export function getCurrencyDecimals(currencyCode: string): number {
  return CURRENCIES.find(({ code }) => code === currencyCode)?.decimals ?? 2;
}

/** Formats as `1,200.50 EUR`, without floating-point arithmetic. */
export function formatMoney({ amountMinor, currency }: Money): string {
  const decimals = getCurrencyDecimals(currency);
  const digits = String(amountMinor).padStart(decimals + 1, "0");
  const integerLength = digits.length - decimals;
  const integerPart = digits
    .slice(0, integerLength)
    .replace(/\B(?=(\d{3})+$)/g, ",");
  const fractionPart = decimals > 0 ? `.${digits.slice(integerLength)}` : "";
  return `${integerPart}${fractionPart} ${currency}`;
}

/** One total per currency, sorted by code. Voided payments do not count. */
export function sumPayments(
  payments: readonly Pick<Payment, "currency" | "amountMinor" | "voidedAt">[],
): Money[] {
  const totals = new Map<string, number>();
  for (const { currency, amountMinor, voidedAt } of payments) {
    if (voidedAt === null) {
      totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
    }
  }
  return [...totals]
    .map(([currency, amountMinor]) => ({ currency, amountMinor }))
    .sort((left, right) => left.currency.localeCompare(right.currency));
}
