import type { TeamMember } from "@solewright/domain";
import Crown from "lucide-react-native/icons/crown";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  IconButton,
  InitialsAvatar,
  layoutStyles,
  Pill,
  Row,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";

interface MemberRowProps {
  readonly member: TeamMember;
  /** Omitted when the user cannot manage this member. */
  readonly onManage?: () => void;
}

export function MemberRow({ member, onManage }: MemberRowProps): ReactElement {
  const { t } = useTranslation("settings");
  const { userId } = useSession();
  const name = member.displayName;
  return (
    <Row gap="md">
      <InitialsAvatar name={name} />
      <Row wraps isSpread gap="xs" style={layoutStyles.fill}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {member.id === userId ? t("team.self", { name }) : name}
          </AppText>
          <AppText
            variant="secondary"
            color="muted"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {member.email}
          </AppText>
        </View>
        {member.isOwner && <Pill icon={Crown} label={t("team.owner")} />}
      </Row>
      {onManage && (
        <IconButton
          icon={Ellipsis}
          label={t("team.manage", { name })}
          onPress={onManage}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { maxWidth: "100%" } });
