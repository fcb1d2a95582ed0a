import Footprints from "lucide-react-native/icons/footprints";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, layoutStyles, Row } from "../../../components";
import { colors, radii, space } from "../../../theme/tokens";

const TIPS = [
  { name: "feet", Icon: Footprints },
  { name: "room", Icon: Sun },
  { name: "stance", Icon: PersonStanding },
] as const;

export function PreparationTips(): ReactElement {
  const { t } = useTranslation("capture");
  return (
    <View style={styles.panel}>
      <AppText variant="heading" headingLevel={2}>
        {t("tips.title")}
      </AppText>
      {TIPS.map(({ name, Icon }) => (
        <Row key={name} gap="md">
          <Icon size={20} color={colors.action} />
          <AppText style={layoutStyles.fill}>{t(`tips.${name}`)}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.actionTint,
    borderRadius: radii.card,
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
