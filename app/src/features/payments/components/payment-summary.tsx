import { formatMoney, type Payment } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components";
import { formatCalendarDate } from "../../../core/i18n/date-formats";
import { joinParts } from "../../../core/i18n/text-formats";

interface PaymentSummaryProps {
  readonly payment: Pick<
    Payment,
    "amountMinor" | "currency" | "method" | "paidOn" | "reference"
  >;
  readonly isVoided?: boolean;
}

export function PaymentSummary({
  payment,
  isVoided,
}: PaymentSummaryProps): ReactElement {
  const { t } = useTranslation("labels");
  const { method, paidOn, reference } = payment;
  const details = [
    t(`paymentMethod.${method}`, method),
    formatCalendarDate(paidOn),
    reference,
  ];
  return (
    <View>
      <AppText
        variant="bodyStrong"
        color={isVoided ? "muted" : "text"}
        style={isVoided && styles.voided}
      >
        {formatMoney(payment)}
      </AppText>
      <AppText variant="secondary" color="muted" selectable>
        {joinParts(details)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: "line-through" },
});
