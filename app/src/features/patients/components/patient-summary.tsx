import { formatAddressLines, type Patient } from "@solewright/domain";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  Divider,
  IconTile,
  InitialsAvatar,
  LabeledValue,
  layoutStyles,
  Notice,
  Row,
  TextButton,
} from "../../../components";
import { space } from "../../../theme/tokens";
import { describeBirthDate } from "../domain/describe-birth-date";
import { usePatientDeletion } from "../hooks/use-patient-deletion";

interface PatientSummaryProps {
  readonly patient: Patient;
  readonly onEdit: () => void;
  readonly onDeleted: () => void;
}

function ContactDetails({
  patient,
}: {
  readonly patient: Patient;
}): ReactElement | ReactElement[] {
  const { t } = useTranslation("patients");
  const { phone, email, address } = patient;
  const details = [
    { icon: Phone, label: t("fields.phone"), value: phone ?? "" },
    { icon: Mail, label: t("fields.email"), value: email ?? "" },
    {
      icon: MapPin,
      label: t("fields.address"),
      value: address ? formatAddressLines(address).join(", ") : "",
    },
  ].filter(({ value }) => value !== "");

  if (details.length === 0)
    return <AppText color="muted">{t("page.noContact")}</AppText>;
  return details.map(({ icon, label, value }) => (
    <Row key={label} gap="md">
      <IconTile icon={icon} size={40} />
      <LabeledValue label={label} value={value} style={layoutStyles.fill} />
    </Row>
  ));
}

export function PatientSummary({
  patient,
  onEdit,
  onDeleted,
}: PatientSummaryProps): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const deletion = usePatientDeletion(patient, onDeleted);

  return (
    <>
      <Row wraps gap="lg" style={styles.identity}>
        <InitialsAvatar name={patient.fullName} size={64} />
        <View style={styles.name}>
          <AppText variant="title" headingLevel={2}>
            {patient.fullName}
          </AppText>
          <AppText color="muted">
            {describeBirthDate(patient.dateOfBirth)}
          </AppText>
        </View>
      </Row>
      <Card>
        <ContactDetails patient={patient} />
        <Divider />
        {deletion.refusalMessage !== undefined && (
          <Notice tone="danger" message={deletion.refusalMessage} />
        )}
        <Row wraps isSpread style={styles.actions}>
          <TextButton icon={Pencil} label={t("page.edit")} onPress={onEdit} />
          <TextButton
            icon={Trash}
            color="danger"
            label={t("common:delete")}
            disabled={deletion.isDeleting}
            onPress={() => void deletion.requestDeletion()}
          />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { marginBottom: space.xs },
  // A name that does not fit beside the avatar moves below it.
  name: { maxWidth: "100%" },
  actions: { marginVertical: -space.sm },
});
