import { useState, type ReactElement } from "react";
import { v4 as createUuid } from "uuid";
import { useSavePatient } from "../hooks/use-patient-record";
import { PatientFormSheet } from "./patient-form-sheet";

interface AddPatientSheetProps {
  readonly initialName: string;
  /** Receives the id of the new patient, or of the existing one that the user chose instead. */
  readonly onDone: (patientId: string) => void;
  readonly onClose: () => void;
}

export function AddPatientSheet({
  onDone,
  ...props
}: AddPatientSheetProps): ReactElement {
  // One id for the sheet's lifetime, so that saving again after a lost reply adds no second record.
  const [patientId] = useState(() => createUuid());
  const save = useSavePatient(patientId);
  return (
    <PatientFormSheet
      {...props}
      onSave={(fields) =>
        save.mutateAsync(fields).then(() => onDone(patientId))
      }
      onUseExisting={({ id }) => onDone(id)}
    />
  );
}
