import { hasErrorCode } from "@solewright/domain";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  IconHeading,
  layoutStyles,
  PageLayout,
  QueryContent,
  ScrollBody,
  SkeletonRows,
  TopBar,
} from "../../../components";
import { useRootNavigation } from "../../../core/routes";
import { space } from "../../../theme/tokens";
import { PatientOrderList } from "../../orders";
import { usePatientRecord, useSavePatient } from "../hooks/use-patient-record";
import { PatientFormSheet } from "./patient-form-sheet";
import { PatientSummary } from "./patient-summary";

interface PatientPageProps {
  readonly patientId: string;
  /** Omitted beside the list on a wide screen. */
  readonly onBack?: () => void;
  readonly onDeleted: () => void;
}

export function PatientPage({
  patientId,
  onBack,
  onDeleted,
}: PatientPageProps): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useRootNavigation();
  const query = usePatientRecord(patientId);
  const save = useSavePatient(patientId);
  const [isEditing, setIsEditing] = useState(false);
  const canOrder =
    query.data !== undefined && !hasErrorCode(query.error, "patient_not_found");

  function startOrder(): void {
    navigation.navigate("Wizard", {
      screen: "NewOrder",
      params: { patientId },
    });
  }

  return (
    <PageLayout
      header={<TopBar title={t("page.title")} onBack={onBack} />}
      footer={
        canOrder && (
          <Button
            icon={Plus}
            label={t("page.newOrder")}
            onPress={startOrder}
            style={layoutStyles.grow}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={
          <ScrollBody>
            <SkeletonRows />
          </ScrollBody>
        }
      >
        {(patient) => (
          <PatientOrderList
            patientId={patientId}
            header={
              <>
                <PatientSummary
                  patient={patient}
                  onEdit={() => setIsEditing(true)}
                  onDeleted={onDeleted}
                />
                <AppText
                  variant="heading"
                  headingLevel={2}
                  style={styles.ordersHeading}
                >
                  {t("page.orders")}
                </AppText>
              </>
            }
            empty={
              <Card>
                <IconHeading
                  icon={ClipboardList}
                  tone="neutral"
                  title={t("page.noOrdersTitle")}
                  description={t("page.noOrdersMessage")}
                />
              </Card>
            }
          />
        )}
      </QueryContent>
      {isEditing && (
        <PatientFormSheet
          patient={query.data}
          onSave={(fields) =>
            save.mutateAsync(fields).then(() => setIsEditing(false))
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </PageLayout>
  );
}

const styles = StyleSheet.create({ ordersHeading: { marginTop: space.sm } });
