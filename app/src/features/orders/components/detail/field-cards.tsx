import { formatAddressLines, type OrderDetail } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Card, LabeledValue } from "../../../../components";
import { useCurrentUser } from "../../../../core/auth/use-session";
import {
  formatCalendarDate,
  formatDayAndMonth,
} from "../../../../core/i18n/date-formats";
import { space } from "../../../../theme/tokens";
import {
  formatConcerns,
  formatMediaKind,
  formatProducts,
  formatShoe,
} from "../../domain/order-formats";
import { getCellWidth } from "./scaled-width-view";

const MIN_FIELD_WIDTH = 140;

interface FieldCardProps {
  readonly order: OrderDetail;
}

interface DetailsCardProps extends FieldCardProps {
  readonly title?: string;
  readonly scaledWidth: number;
}

export function DetailsCard({
  order,
  title,
  scaledWidth,
}: DetailsCardProps): ReactElement {
  const { t } = useTranslation("orders");
  const { weightKg, neededBy, patientDateOfBirth } = order;
  const cellWidth = getCellWidth(
    Math.max(1, Math.floor(scaledWidth / MIN_FIELD_WIDTH)),
  );
  const fields = [
    { label: t("detail.products"), value: formatProducts(order.products) },
    { label: t("detail.shoe"), value: formatShoe(order) },
    {
      label: t("detail.weight"),
      value: weightKg !== null && t("format.weight", { weightKg }),
    },
    {
      label: t("detail.neededBy"),
      value: neededBy && formatDayAndMonth(neededBy),
    },
    {
      label: t("detail.dateOfBirth"),
      value: patientDateOfBirth && formatCalendarDate(patientDateOfBirth),
    },
    { label: t("detail.reference"), value: order.reference },
    {
      label: formatMediaKind("pressure_scan"),
      value: order.pressureScanId === null && t("detail.scanSkipped"),
    },
    // Last, because their width follows their text and would misalign later columns.
    {
      label: t("detail.concerns"),
      value: formatConcerns(order.concerns),
      isLong: true,
    },
    {
      label: t("detail.concernNotes"),
      value: order.concernNotes,
      isLong: true,
    },
  ];

  return (
    <Card role="region" aria-label={t("detail.details")} title={title}>
      <View style={styles.fields}>
        {fields.map(({ label, value, isLong }) =>
          value ? (
            <LabeledValue
              key={label}
              label={label}
              value={value}
              style={[
                styles.field,
                isLong ? { minWidth: cellWidth } : { width: cellWidth },
              ]}
            />
          ) : null,
        )}
      </View>
    </Card>
  );
}

export function PrescriptionCard({
  order,
}: FieldCardProps): ReactElement | null {
  const { t } = useTranslation("orders");
  if (order.prescription === "") return null;
  return (
    <Card
      title={
        order.channel === "direct"
          ? t("detail.labNotes")
          : t("detail.prescription")
      }
      style={styles.textCard}
    >
      <AppText selectable>{order.prescription}</AppText>
    </Card>
  );
}

export function ShippingCard({ order }: FieldCardProps): ReactElement | null {
  const { t } = useTranslation("orders");
  const patientTitle =
    useCurrentUser().role === "patient"
      ? t("detail.shipsToYou")
      : t("detail.shipsToPatient");
  if (!order.shipAddress) return null;

  const [firstLine, ...otherLines] = formatAddressLines(order.shipAddress);
  return (
    <Card
      title={
        order.shipTo === "clinic" ? t("detail.shipsToClinic") : patientTitle
      }
      style={styles.textCard}
    >
      <AppText selectable>{`${firstLine}\n${otherLines.join(", ")}`}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginRight: -space.lg,
    rowGap: space.md,
  },
  field: { maxWidth: "100%", paddingRight: space.lg },
  textCard: { gap: space.xs },
});
