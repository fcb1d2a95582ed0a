import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import {
  AppText,
  cardStyles,
  layoutStyles,
  Row,
  Sheet,
  showFailure,
  Touchable,
} from "../../../components";
import { colors } from "../../../theme/tokens";

const CREDITS = [
  { key: "heic", url: "https://github.com/hoppergee/heic-to" },
  { key: "lexend", url: "https://github.com/googlefonts/lexend" },
  { key: "sourceSans", url: "https://github.com/adobe-fonts/source-sans" },
] as const;

export function CreditsSheet({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Sheet title={t("credits.title")} onClose={onClose}>
      <AppText color="muted">{t("credits.introduction")}</AppText>
      {CREDITS.map(({ key, url }) => (
        <Touchable
          key={key}
          role="link"
          onPress={() => void Linking.openURL(url).catch(showFailure)}
          style={[cardStyles.surface, cardStyles.content]}
        >
          <Row gap="md">
            <View style={layoutStyles.fill}>
              <AppText variant="bodyStrong">{t(`credits.${key}.name`)}</AppText>
              <AppText variant="secondary" color="muted">
                {t(`credits.${key}.terms`)}
              </AppText>
            </View>
            <ExternalLink size={20} color={colors.action} />
          </Row>
        </Touchable>
      ))}
    </Sheet>
  );
}
