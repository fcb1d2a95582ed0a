import {
  COUNTRY_CODES,
  getCountryNames,
  hasPostcodes,
  PLACEHOLDER_POSTCODE,
} from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PickerField, useFormField } from "../../../components";
import type { AddressForm } from "../hooks/use-address-form";

const collator = new Intl.Collator("en");

const COUNTRY_OPTIONS = COUNTRY_CODES.map((code) => {
  const [label, ...aliases] = getCountryNames(code);
  return { value: code, label, aliases };
}).sort((left, right) => collator.compare(left.label, right.label));

/** Also fills in or clears the placeholder postcode. */
export function CountryField({
  form,
}: {
  readonly form: AddressForm;
}): ReactElement {
  const { t } = useTranslation("clinic");
  const field = useFormField({ control: form.control, name: "country" });

  function changeCountry(country: string): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue("country", country, options);
    if (!hasPostcodes(country)) {
      form.setValue("postcode", PLACEHOLDER_POSTCODE, options);
    } else if (form.getValues("postcode") === PLACEHOLDER_POSTCODE) {
      form.setValue("postcode", "");
    }
  }

  return (
    <PickerField
      {...field}
      label={t("address.country")}
      placeholder={t("address.chooseCountry")}
      options={COUNTRY_OPTIONS}
      onChange={changeCountry}
    />
  );
}
