import {
  CURRENCIES,
  parseAmount,
  paymentSchema,
  type PaymentInput,
} from "@solewright/domain";
import { string, type InferType } from "yup";

const COMMON_CURRENCY_CODES = ["EUR", "GBP", "USD"];

/** `paymentSchema`, with the amount as typed text. */
export const paymentFormSchema = paymentSchema.omit(["amountMinor"]).shape({
  amount: string()
    .default("")
    .test("amount", (text, context) => {
      const { currency } = context.parent as { currency: string };
      const { error } = parseAmount(text, currency);
      return error ? context.createError({ message: error }) : true;
    }),
});
export type PaymentFormValues = InferType<typeof paymentFormSchema>;

export function toPaymentInput({
  amount,
  ...fields
}: PaymentFormValues): PaymentInput {
  const { amountMinor } = parseAmount(amount, fields.currency);
  return paymentSchema.validateSync({ ...fields, amountMinor });
}

export const CURRENCY_OPTIONS = [
  ...CURRENCIES.filter(({ code }) => COMMON_CURRENCY_CODES.includes(code)),
  ...CURRENCIES.filter(({ code }) => !COMMON_CURRENCY_CODES.includes(code)),
].map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
  aliases: [code],
}));
