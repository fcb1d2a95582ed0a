import {
  getCountryNames,
  hasPostcodes,
  PLACEHOLDER_POSTCODE,
  type Address,
} from "@solewright/domain";
import { useEffect, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, type TextInputProps } from "react-native";
import { bindEnterKey, FormTextField } from "../../../components";
import type { AddressForm } from "../hooks/use-address-form";
import { CountryField } from "./country-field";

type TextFieldName = Exclude<keyof Address, "country">;

/** React Native has no cross-platform hint for a city or a region. */
function selectAutoComplete(
  android: string,
  web: string,
): TextInputProps["autoComplete"] {
  return Platform.select({ android, web }) as TextInputProps["autoComplete"];
}

const AUTOFILL_HINTS: Readonly<Record<TextFieldName, TextInputProps>> = {
  recipient: { autoComplete: "name" },
  line1: { autoComplete: "address-line1" },
  line2: { autoComplete: "address-line2" },
  city: {
    autoComplete: selectAutoComplete(
      "postal-address-locality",
      "address-level2",
    ),
    textContentType: "addressCity",
  },
  region: {
    autoComplete: selectAutoComplete("postal-address-region", "address-level1"),
    textContentType: "addressState",
  },
  postcode: { autoComplete: "postal-code" },
};
const NO_AUTOFILL: TextInputProps = { autoComplete: "off" };

interface AddressFieldsProps {
  readonly form: AddressForm;
  /** False for someone else's address, which the user's autofill would get wrong. */
  readonly isOwnAddress?: boolean;
  /** Focuses the street address, the first field that is not prefilled. */
  readonly autoFocus?: boolean;
  /** Receives the address as typed, after every change. */
  readonly onChange?: (address: Address) => void;
  /** Called on Enter in the last field. */
  readonly onSubmit?: () => void;
}

export function AddressFields({
  form,
  isOwnAddress = true,
  autoFocus,
  onChange,
  onSubmit = () => Keyboard.dismiss(),
}: AddressFieldsProps): ReactElement {
  const { t } = useTranslation("clinic");
  const country = useWatch({ control: form.control, name: "country" });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => onChange?.({ ...values }),
      }),
    [form, onChange],
  );

  function bindNextField(name: keyof Address): TextInputProps {
    return bindEnterKey("next", () => form.setFocus(name));
  }

  function renderTextField(
    name: TextFieldName,
    props: TextInputProps,
    hint?: string,
  ): ReactElement {
    return (
      <FormTextField
        control={form.control}
        name={name}
        label={t(`address.${name}`)}
        hint={hint}
        autoCapitalize={name === "postcode" ? "characters" : "words"}
        autoCorrect={false}
        {...(isOwnAddress ? AUTOFILL_HINTS[name] : NO_AUTOFILL)}
        {...props}
      />
    );
  }

  const postcodeHint = hasPostcodes(country)
    ? undefined
    : t("address.noPostcodes", {
        country: getCountryNames(country)[0],
        postcode: PLACEHOLDER_POSTCODE,
      });

  return (
    <>
      {renderTextField("recipient", bindNextField("line1"))}
      {renderTextField("line1", { ...bindNextField("line2"), autoFocus })}
      {renderTextField("line2", bindNextField("city"))}
      {renderTextField("city", bindNextField("region"))}
      {renderTextField(
        "region",
        bindNextField(country ? "postcode" : "country"),
      )}
      <CountryField form={form} />
      {renderTextField(
        "postcode",
        bindEnterKey("done", onSubmit),
        postcodeHint,
      )}
    </>
  );
}
