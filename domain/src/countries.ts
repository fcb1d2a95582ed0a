import english from "i18n-iso-countries/langs/en.json" with { type: "json" };
import type { Address } from "./account-records";

const NAMES_BY_CODE = new Map(
  Object.entries(english.countries).map(([code, names]) => [
    code,
    [names].flat(),
  ]),
);

export const COUNTRY_CODES: readonly string[] = [...NAMES_BY_CODE.keys()];

/** Carriers accept this where a country has no postcodes. */
export const PLACEHOLDER_POSTCODE = "00000";

const COUNTRIES_WITHOUT_POSTCODES = new Set(
  `AE AG AO AW BF BI BJ BO BQ BS BW BZ CD CF CG CI CK CM CW DJ DM ER FJ GA GD GM GQ GY HK
   KM KP ML MO MR QA RW SB SC SL SR SS ST SX SY TD TG TK TL TO TV UG VU YE ZW`.split(
    /\s+/,
  ),
);

export function hasPostcodes(countryCode: string): boolean {
  return !COUNTRIES_WITHOUT_POSTCODES.has(countryCode);
}

/** The main name first, then aliases such as "UK". */
export function getCountryNames(countryCode: string): readonly string[] {
  return NAMES_BY_CODE.get(countryCode) ?? [countryCode];
}

export function formatAddressLines(address: Address): string[] {
  return [
    address.recipient,
    address.line1,
    address.line2,
    address.city,
    address.region,
    address.postcode,
    getCountryNames(address.country)[0],
  ].filter((line): line is string => Boolean(line));
}
