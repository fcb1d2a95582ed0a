import { PAYMENT_METHODS } from "@solewright/domain";
import type { ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  bindEnterKey,
  Chip,
  DateField,
  FieldFrame,
  FormTextField,
  PickerField,
  Row,
  useFormField,
} from "../../../components";
import {
  CURRENCY_OPTIONS,
  type PaymentFormValues,
} from "../domain/payment-form";

interface PaymentFieldsProps {
  readonly form: UseFormReturn<PaymentFormValues>;
  readonly onSubmit: () => void;
}

export function PaymentFields({
  form,
  onSubmit,
}: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation(["payments", "labels"]);
  const { control } = form;
  const currency = useFormField({ control, name: "currency" });
  const method = useFormField({ control, name: "method" });
  const paidOn = useFormField({ control, name: "paidOn" });

  function changeCurrency(code: string): void {
    currency.onChange(code);
    // The currency decides how many decimals the amount may have.
    if (form.getValues("amount") !== "") void form.trigger("amount");
  }

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t("form.amount")}
        inputMode="decimal"
        autoComplete="off"
        autoFocus
        {...bindEnterKey("done", onSubmit)}
      />
      <PickerField
        {...currency}
        label={t("form.currency")}
        placeholder={t("form.chooseCurrency")}
        options={CURRENCY_OPTIONS}
        onChange={changeCurrency}
      />
      <FieldFrame label={t("form.method")} error={method.error}>
        <Row wraps role="radiogroup" aria-label={t("form.method")}>
          {PAYMENT_METHODS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`labels:paymentMethod.${option}`)}
              isSelected={option === method.value}
              onPress={() => method.onChange(option)}
            />
          ))}
        </Row>
      </FieldFrame>
      <DateField {...paidOn} label={t("form.paidOn")} />
      <FormTextField
        control={control}
        name="reference"
        label={t("form.reference")}
        autoComplete="off"
        autoCorrect={false}
        {...bindEnterKey("done", onSubmit)}
      />
    </>
  );
}
