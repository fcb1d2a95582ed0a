import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, layoutStyles } from "../../../components";
import { useStep } from "../hooks/use-step";
import { useStepNavigation } from "../hooks/use-step-navigation";

/** Opens the next step, or returns to Review from a step that is being edited. */
export function NextButton({
  label,
  ...props
}: Partial<ComponentProps<typeof Button>>): ReactElement {
  const { t } = useTranslation();
  const { isEditing } = useStep();
  const { openNextStep } = useStepNavigation();
  return (
    <Button
      label={isEditing ? t("done") : (label ?? t("next"))}
      onPress={openNextStep}
      style={layoutStyles.grow}
      {...props}
    />
  );
}
