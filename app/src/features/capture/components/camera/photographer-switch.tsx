import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Row, Touchable } from "../../../../components";
import { colors, metrics, radii, space } from "../../../../theme/tokens";
import { PHOTOGRAPHERS, type Photographer } from "../../domain/guides";

interface PhotographerSwitchProps {
  readonly value: Photographer;
  readonly onChange: (photographer: Photographer) => void;
}

export function PhotographerSwitch({
  value,
  onChange,
}: PhotographerSwitchProps): ReactElement {
  const { t } = useTranslation("capture");
  return (
    <Row
      role="radiogroup"
      aria-label={t("photographer.label")}
      wraps
      style={styles.group}
    >
      {PHOTOGRAPHERS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
        >
          <View style={[styles.pill, option === value && styles.selectedPill]}>
            <AppText
              variant="pill"
              color={option === value ? "guide" : "mutedOnDark"}
            >
              {t(`photographer.${option}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, justifyContent: "center" },
  option: {
    borderRadius: radii.round,
    justifyContent: "center",
    minHeight: metrics.touchTarget,
  },
  pill: {
    borderRadius: radii.round,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  selectedPill: { backgroundColor: colors.fillOnDark },
});
