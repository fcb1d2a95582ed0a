import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  AppText,
  Card,
  IconButton,
  InitialsAvatar,
  layoutStyles,
  Row,
} from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import { ProfileSheet } from "./profile-sheet";

export function ProfileCard(): ReactElement {
  const { t } = useTranslation("settings");
  const { displayName, email } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <InitialsAvatar name={displayName} size={56} />
        <View style={layoutStyles.fill}>
          <AppText variant="heading" headingLevel={2}>
            {displayName}
          </AppText>
          <AppText
            variant="secondary"
            color="muted"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {email}
          </AppText>
        </View>
        <IconButton
          variant="tinted"
          icon={Pencil}
          label={t("profile.edit")}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
