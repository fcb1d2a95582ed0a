import { PRODUCTS } from "@solewright/domain";
import Armchair from "lucide-react-native/icons/armchair";
import Footprints from "lucide-react-native/icons/footprints";
import Ruler from "lucide-react-native/icons/ruler";
import Sun from "lucide-react-native/icons/sun";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  IconTile,
  layoutStyles,
  ProductDrawing,
  Row,
} from "../../../../components";
import { colors, radii, space } from "../../../../theme/tokens";

const CHECKLIST = [
  { name: "feet", icon: Footprints },
  { name: "room", icon: Sun },
  { name: "support", icon: Armchair },
  { name: "size", icon: Ruler },
  { name: "helper", icon: Users },
] as const;

export function WelcomeCard(): ReactElement {
  const { t } = useTranslation("orders");
  return (
    <View style={styles.welcome}>
      <Row gap="md">
        {PRODUCTS.map((product) => (
          <ProductDrawing
            key={product}
            product={product}
            size={72}
            color={colors.guide}
          />
        ))}
      </Row>
      <AppText variant="title" color="onDark" headingLevel={2}>
        {t("home.headline")}
      </AppText>
      <AppText variant="lead" color="mutedOnDark">
        {t("home.message")}
      </AppText>
    </View>
  );
}

export function PreparationCard(): ReactElement {
  const { t } = useTranslation("orders");
  return (
    <Card title={t("home.readyTitle")}>
      {CHECKLIST.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} />
          <AppText variant="lead" style={layoutStyles.fill}>
            {t(`home.ready.${name}`)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  welcome: {
    backgroundColor: colors.text,
    borderRadius: radii.card,
    gap: space.sm,
    padding: 20,
  },
});
