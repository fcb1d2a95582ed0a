import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../theme/tokens";
import { Row } from "./Row";

interface StepProgressProps {
  /** Starts at 1. */
  readonly step: number;
  readonly stepCount: number;
}

export function StepProgress({
  step,
  stepCount,
}: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t("stepProgress", { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      gap="xs"
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index + 1 < step && styles.completed,
            index + 1 === step && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { marginBottom: space.xs },
  segment: {
    backgroundColor: colors.cardOutline,
    borderRadius: radii.round,
    flex: 1,
    height: 4,
  },
  completed: { backgroundColor: colors.progress },
  current: { backgroundColor: colors.text },
});
