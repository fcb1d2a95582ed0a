import fc from "fast-check";
import { CURRENCIES, formatMoney, LIMITS, parseAmount, sumPayments } from "..";

const moneyArbitrary = fc.record({
  amountMinor: fc.integer({ min: 1, max: LIMITS.amountMinor }),
  currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
});

describe("parseAmount", () => {
  it.each([
    ["120,50", "EUR", 12050],
    ["120.50", "EUR", 12050],
    ["1.200,50", "EUR", 120050],
    ["1,200.50", "EUR", 120050],
    ["19.99", "EUR", 1999],
    ["120", "EUR", 12000],
    [".5", "EUR", 50],
    ["120,-", "EUR", 12000],
    [" 1\u202f200,5 € ", "EUR", 120050],
    ["120.00 eur", "EUR", 12000],
    ["1,200,000", "EUR", 120000000],
    ["1'200.50", "CHF", 120050],
    ["1,20,000.00", "INR", 12000000],
    ["١٢٠٫٥", "AED", 12050],
    ["1200", "JPY", 1200],
    ["１，２００", "JPY", 1200],
    ["1.255", "KWD", 1255],
    ["1200.255", "KWD", 1200255],
    ["1.200.000", "VND", 1200000],
    ["$120.00 USD", "USD", 12000],
    ["$120", "JMD", 12000],
    ["CHF 120.—", "CHF", 12000],
    ["\u061c١٢٠", "AED", 12000],
  ])("reads %s %s as %i minor units", (text, currency, amountMinor) => {
    expect(parseAmount(text, currency)).toEqual({ amountMinor });
  });

  it.each([
    ["1,200", "EUR", "amountAmbiguous"],
    ["1.200", "EUR", "amountAmbiguous"],
    ["1,200", "KWD", "amountAmbiguous"],
    ["1200,000", "EUR", "amountAmbiguous"],
    ["1500.000", "IDR", "amountAmbiguous"],
    ["1200.000", "VND", "amountAmbiguous"],
    ["12.5", "JPY", "amountHasDecimals"],
    ["0.505", "EUR", "amountTooPrecise"],
    ["0", "EUR", "amountNotPositive"],
    ["-5", "EUR", "amountNotPositive"],
    ["$120", "EUR", "amountCurrencyMismatch"],
    ["120 USD", "EUR", "amountCurrencyMismatch"],
    ["$120.00 CAD", "USD", "amountCurrencyMismatch"],
    ["1e3", "EUR", "amountInvalid"],
    ["120 50", "EUR", "amountInvalid"],
    ["1.2.3", "EUR", "amountInvalid"],
    ["abc", "EUR", "amountInvalid"],
    [" ", "EUR", "amountRequired"],
    ["99999999999999", "EUR", "amountTooLarge"],
  ])("refuses %s %s with %s", (text, currency, error) => {
    expect(parseAmount(text, currency)).toEqual({ error });
  });

  it("reads back every amount that formatMoney writes", () => {
    fc.assert(
      fc.property(moneyArbitrary, (money) => {
        expect(parseAmount(formatMoney(money), money.currency)).toEqual({
          amountMinor: money.amountMinor,
        });
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

it.each(["XAU", "USN", "CHE"])(
  "CURRENCIES excludes the non-currency %s",
  (code) => {
    expect(CURRENCIES.map((currency) => currency.code)).not.toContain(code);
  },
);

describe("formatMoney", () => {
  it.each([
    [15000, "EUR", "150.00 EUR"],
    [5, "EUR", "0.05 EUR"],
    [1200, "JPY", "1,200 JPY"],
    [1200, "KWD", "1.200 KWD"],
  ])("writes %i %s as %s", (amountMinor, currency, expected) => {
    expect(formatMoney({ amountMinor, currency })).toBe(expected);
  });
});

describe("sumPayments", () => {
  it("totals each currency separately", () => {
    const totals = sumPayments([
      { currency: "USD", amountMinor: 100, voidedAt: null },
      { currency: "EUR", amountMinor: 12000, voidedAt: null },
      { currency: "EUR", amountMinor: 3000, voidedAt: null },
    ]);
    expect(totals).toEqual([
      { currency: "EUR", amountMinor: 15000 },
      { currency: "USD", amountMinor: 100 },
    ]);
  });

  it("excludes voided payments", () => {
    expect(
      sumPayments([
        { currency: "EUR", amountMinor: 100, voidedAt: "2027-01-01T00:00:00Z" },
      ]),
    ).toEqual([]);
  });
});
