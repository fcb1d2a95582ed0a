export { PatientFormSheet } from "./components/patient-form-sheet";
export { PatientListRow } from "./components/patient-list-row";
export { useOfflinePrefetch } from "./hooks/use-offline-prefetch";
export { useOwnPatient } from "./hooks/use-patient-record";
export { usePatientSearch } from "./hooks/use-patient-search";
export function PatientPageScreen(_props: object): null {
  return null;
}
export function PatientListScreen(_props: object): null {
  return null;
}
