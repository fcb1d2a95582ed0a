import { formatAddressLines, type ClinicInput } from "@solewright/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Card,
  Divider,
  LabeledValue,
  layoutStyles,
  Row,
  TextButton,
} from "../../../components";

interface SummaryRowProps {
  readonly label: string;
  readonly value: string;
  readonly onEdit: () => void;
}

function SummaryRow({ label, value, onEdit }: SummaryRowProps): ReactElement {
  const { t } = useTranslation(["clinic", "common"]);
  return (
    <Row gap="md" style={styles.row}>
      <LabeledValue label={label} value={value} style={layoutStyles.fill} />
      <TextButton
        label={t("common:edit")}
        aria-label={t("setup.editField", { label })}
        onPress={onEdit}
      />
    </Row>
  );
}

interface ClinicSummaryProps {
  readonly clinic: ClinicInput;
  readonly onEditName: () => void;
  readonly onEditAddress: () => void;
}

export function ClinicSummary({
  clinic,
  onEditName,
  onEditAddress,
}: ClinicSummaryProps): ReactElement {
  const { t } = useTranslation("clinic");
  return (
    <Card>
      <SummaryRow label={t("name")} value={clinic.name} onEdit={onEditName} />
      <Divider />
      <SummaryRow
        label={t("shippingAddress")}
        value={formatAddressLines(clinic.defaultAddress).join("\n")}
        onEdit={onEditAddress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
