import type { ReactElement } from "react";
import type { RootScreenProps } from "../../../core/routes";
import { PatientPage } from "../components/patient-page";

export function PatientPageScreen({
  route,
  navigation,
}: RootScreenProps<"PatientPage">): ReactElement {
  const { patientId } = route.params;
  const closePage = (): void => navigation.goBack();
  return (
    <PatientPage
      key={patientId}
      patientId={patientId}
      onBack={closePage}
      onDeleted={closePage}
    />
  );
}
