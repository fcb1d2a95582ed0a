import { useCurrentUser } from "../../../core/auth/use-session";
import { useClinic, usePrescriptionTexts } from "../../clinic";
import { usePatientDirectory } from "./use-patient-directory";
import { useOwnPatient } from "./use-patient-record";

/** Keeps every record that a new order needs on the device. Each query runs only for its own role. */
export function useOfflinePrefetch(): void {
  const { clinicId } = useCurrentUser();
  useClinic();
  usePrescriptionTexts();
  usePatientDirectory({ keepsCurrent: clinicId !== null });
  useOwnPatient();
}
