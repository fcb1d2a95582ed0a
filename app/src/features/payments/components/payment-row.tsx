import { canVoidPayment, formatMoney, type Payment } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, layoutStyles, Row, TextButton } from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import { PaymentSummary } from "./payment-summary";

interface PaymentRowProps {
  readonly payment: Payment;
  readonly onVoid: () => void;
}

export function PaymentRow({ payment, onVoid }: PaymentRowProps): ReactElement {
  const { t } = useTranslation(["payments", "labels"]);
  const user = useCurrentUser();
  const { recordedByName, recordedByRole, voidedByName, voidReason } = payment;
  const isVoided = payment.voidedAt !== null;

  return (
    <Row>
      <View style={layoutStyles.fill}>
        <PaymentSummary payment={payment} isVoided={isVoided} />
        <AppText variant="secondary" color="muted">
          {t("recordedBy", {
            name: recordedByName,
            role: t(`labels:role.${recordedByRole}`, recordedByRole),
          })}
        </AppText>
        {isVoided && (
          <AppText variant="label" color="danger">
            {t("void.voidedBy", { name: voidedByName, reason: voidReason })}
          </AppText>
        )}
      </View>
      {!isVoided && canVoidPayment(user, payment) && (
        <TextButton
          label={t("void.action")}
          aria-label={t("void.actionLabel", { amount: formatMoney(payment) })}
          onPress={onVoid}
        />
      )}
    </Row>
  );
}
