import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SplitView, StateMessage, useIsWide } from "../../../components";
import { useRootNavigation, type ClinicTabRoutes } from "../../../core/routes";
import { PatientListPane } from "../components/patient-list-pane";
import { PatientPage } from "../components/patient-page";

export function PatientListScreen({
  route,
  navigation,
}: BottomTabScreenProps<ClinicTabRoutes, "Patients">): ReactElement {
  const { t } = useTranslation("patients");
  const rootNavigation = useRootNavigation();
  const isWide = useIsWide();
  const selectedId = isWide ? route.params?.patientId : undefined;

  function openPatient(patientId: string): void {
    if (isWide) navigation.setParams({ patientId });
    else rootNavigation.navigate("PatientPage", { patientId });
  }

  return (
    <SplitView
      list={
        <PatientListPane selectedId={selectedId} onOpenPatient={openPatient} />
      }
      detail={
        selectedId ? (
          <PatientPage
            key={selectedId}
            patientId={selectedId}
            onDeleted={() => navigation.setParams({ patientId: undefined })}
          />
        ) : (
          <StateMessage
            icon={UserRound}
            title={t("noSelectionTitle")}
            message={t("noSelectionMessage")}
          />
        )
      }
    />
  );
}
