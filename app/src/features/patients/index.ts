export { PatientFormSheet } from "./components/patient-form-sheet";
export { PatientListRow } from "./components/patient-list-row";
export { filterPatientsByName } from "./domain/patient-matching";
export { useOfflinePrefetch } from "./hooks/use-offline-prefetch";
export { useOwnPatient, usePatientRecord } from "./hooks/use-patient-record";
export { usePatientSearch } from "./hooks/use-patient-search";
export { PatientListScreen } from "./screens/patient-list-screen";
export { PatientPageScreen } from "./screens/patient-page-screen";
