import { object } from "yup";
import { COUNTRY_CODES } from "../countries";
import { createTextSchema, lineSchema } from "./fields";

const countrySchema = createTextSchema((text) => text.trim().toUpperCase());

/** An address in a draft, where any part can still be empty. */
export const partialAddressSchema = object({
  recipient: lineSchema.default(""),
  line1: lineSchema.default(""),
  line2: lineSchema.nullable(),
  city: lineSchema.default(""),
  region: lineSchema.nullable(),
  postcode: lineSchema.default(""),
  country: countrySchema
    .oneOf(["", ...COUNTRY_CODES], "countryRequired")
    .default(""),
});

export const addressSchema = partialAddressSchema.shape({
  line1: lineSchema.required("line1Required"),
  city: lineSchema.required("cityRequired"),
  postcode: lineSchema.required("postcodeRequired"),
  country: countrySchema
    .oneOf(COUNTRY_CODES, "countryRequired")
    .required("countryRequired"),
});
