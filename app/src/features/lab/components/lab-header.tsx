import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AppText,
  BrandMark,
  IconButton,
  layoutStyles,
  Row,
  TitleBar,
  useIsWide,
} from "../../../components";
import { useRootNavigation } from "../../../core/routes";
import { LiveIndicator } from "./live-indicator";

export function LabHeader(): ReactElement {
  const { t } = useTranslation(["lab", "common"]);
  const navigation = useRootNavigation();
  const openSettings = (): void => navigation.navigate("Settings");

  if (!useIsWide()) {
    return (
      <TitleBar
        title={t("title")}
        overline={t("oldestFirst")}
        accessory={<LiveIndicator />}
        onOpenSettings={openSettings}
      />
    );
  }
  return (
    <Row gap="md">
      <BrandMark size={36} />
      <AppText variant="heading" style={layoutStyles.fill}>
        {t("common:appName")}
      </AppText>
      <LiveIndicator />
      <IconButton
        variant="outlined"
        icon={Settings}
        label={t("common:settings")}
        onPress={openSettings}
      />
    </Row>
  );
}
