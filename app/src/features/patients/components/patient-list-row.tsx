import type { PatientFields } from "@solewright/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode, Ref } from "react";
import type { View } from "react-native";
import { AppText, PersonRow } from "../../../components";
import { colors } from "../../../theme/tokens";
import { describeBirthDate } from "../domain/describe-birth-date";

interface PatientListRowProps {
  readonly ref?: Ref<View>;
  readonly patient: PatientFields;
  readonly isSelected?: boolean;
  /** Replaces the chevron. */
  readonly trailing?: ReactNode;
  readonly onPress: () => void;
}

export function PatientListRow({
  patient,
  trailing = <ChevronRight size={20} color={colors.muted} />,
  ...props
}: PatientListRowProps): ReactElement {
  return (
    <PersonRow name={patient.fullName} trailing={trailing} {...props}>
      <AppText variant="secondary" color="muted">
        {describeBirthDate(patient.dateOfBirth)}
      </AppText>
    </PersonRow>
  );
}
