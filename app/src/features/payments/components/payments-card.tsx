import {
  formatMoney,
  sumPayments,
  type OrderDetail,
  type Payment,
} from "@solewright/domain";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Divider, Notice, Row } from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import { PaymentRow } from "./payment-row";

interface PaymentsCardProps {
  readonly order: Pick<OrderDetail, "payments" | "paidTotals">;
  readonly isLoaded: boolean;
  readonly onVoid: (payment: Payment) => void;
  /** Follows the recorded payments. */
  readonly children: ReactNode;
}

export function PaymentsCard({
  order: { payments, paidTotals },
  isLoaded,
  onVoid,
  children,
}: PaymentsCardProps): ReactElement {
  const { t } = useTranslation("payments");
  const isLab = useCurrentUser().role === "manufacturer";
  const count = payments.filter(({ voidedAt }) => voidedAt === null).length;
  const patientTotals = sumPayments(
    payments.filter(({ recordedByRole }) => recordedByRole === "patient"),
  );

  return (
    <Card role="region" aria-label={t("paid")}>
      <Row wraps isSpread>
        <View style={styles.column}>
          <AppText variant="heading" headingLevel={2}>
            {t("paid")}
          </AppText>
          <AppText variant="secondary" color="muted">
            {isLoaded ? t("count", { count }) : t("notLoaded")}
          </AppText>
        </View>
        {paidTotals.length > 0 && (
          <View
            role="group"
            aria-label={t("totals")}
            style={[styles.column, styles.totals]}
          >
            {paidTotals.map((total) => (
              <AppText
                key={total.currency}
                variant="figure"
                style={styles.column}
              >
                {formatMoney(total)}
              </AppText>
            ))}
          </View>
        )}
      </Row>
      {isLab && patientTotals.length > 0 && (
        <Notice
          tone="neutral"
          message={t("reportedByPatient", {
            amounts: patientTotals.map(formatMoney).join(" + "),
          })}
        />
      )}
      {payments.map((payment) => (
        <Fragment key={payment.id}>
          <Divider />
          <PaymentRow payment={payment} onVoid={() => onVoid(payment)} />
        </Fragment>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: "100%" },
  totals: { alignItems: "flex-end" },
});
