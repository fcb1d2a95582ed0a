import Settings from "lucide-react-native/icons/settings";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";
import { layoutStyles } from "./layout-styles";
import { Row } from "./Row";

interface TitleBarProps {
  readonly title: string;
  readonly overline?: string;
  readonly accessory?: ReactNode;
  readonly onOpenSettings: () => void;
}

/** The header of a home screen. */
export function TitleBar({
  title,
  overline,
  accessory,
  onOpenSettings,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <View style={layoutStyles.fill}>
        {overline !== undefined && (
          <AppText variant="secondary" color="muted" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        <AppText variant="title" headingLevel={1}>
          {title}
        </AppText>
      </View>
      {accessory}
      <IconButton
        variant="outlined"
        icon={Settings}
        label={t("settings")}
        onPress={onOpenSettings}
      />
    </Row>
  );
}
