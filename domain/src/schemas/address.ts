import { object } from "yup";
import { COUNTRY_CODES } from "../countries";
import { createTextSchema, lineSchema } from "./fields";

// Not `oneOf`, which copies its list of values for every validation.
const countrySchema = createTextSchema((text) =>
  text.trim().toUpperCase(),
).test(
  "country",
  "countryRequired",
  (code) => !code || COUNTRY_CODES.includes(code),
);

/** An address in a draft, where any part can still be empty. */
export const partialAddressSchema = object({
  recipient: lineSchema.default(""),
  line1: lineSchema.default(""),
  line2: lineSchema.nullable(),
  city: lineSchema.default(""),
  region: lineSchema.nullable(),
  postcode: lineSchema.default(""),
  country: countrySchema.default(""),
});

export const addressSchema = partialAddressSchema.shape({
  line1: lineSchema.required("line1Required"),
  city: lineSchema.required("cityRequired"),
  postcode: lineSchema.required("postcodeRequired"),
  country: countrySchema.required("countryRequired"),
});
