import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../layout/Row";
import { IconButton } from "./IconButton";

interface StepperProps {
  /** What is stepped, for the buttons' accessible names. */
  readonly label: string;
  readonly onStep: (direction: 1 | -1) => void;
  readonly canDecrease?: boolean;
  readonly canIncrease?: boolean;
  /** The value, as text or an input. */
  readonly children: ReactNode;
}

export function Stepper({
  label,
  onStep,
  canDecrease = true,
  canIncrease = true,
  children,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        variant="tinted"
        icon={Minus}
        label={t("stepper.decrease", { label })}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        variant="tinted"
        icon={Plus}
        label={t("stepper.increase", { label })}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
