import type { ReceivedInvitation } from "@solewright/domain";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Footprints from "lucide-react-native/icons/footprints";
import Hospital from "lucide-react-native/icons/hospital";
import MailOpen from "lucide-react-native/icons/mail-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AppText,
  cardStyles,
  IconTile,
  layoutStyles,
  Row,
  TextButton,
  Touchable,
} from "../../../components";
import { colors, type Tone } from "../../../theme/tokens";
import type { AccountChoice } from "../domain/account-choice";
import { SignInLayout } from "./sign-in-layout";

interface ChoiceCardProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly title: string;
  readonly description: string;
  readonly onPress: () => void;
}

function ChoiceCard({
  icon,
  tone,
  title,
  description,
  onPress,
}: ChoiceCardProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      style={[cardStyles.surface, cardStyles.content]}
    >
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <AppText variant="heading" style={layoutStyles.fill}>
          {title}
        </AppText>
        <ChevronRight size={20} color={colors.muted} />
      </Row>
      <AppText color="muted">{description}</AppText>
    </Touchable>
  );
}

interface RoleStepProps {
  readonly email: string;
  readonly invitations: readonly ReceivedInvitation[];
  readonly onChoose: (choice: AccountChoice) => void;
  readonly onChangeEmail: () => void;
}

export function RoleStep({
  email,
  invitations,
  onChoose,
  onChangeEmail,
}: RoleStepProps): ReactElement {
  const { t } = useTranslation(["signIn", "clinic"]);
  return (
    <SignInLayout
      title={t("role.title")}
      description={t("role.description", { email })}
    >
      {invitations.map((invitation) => (
        <ChoiceCard
          key={invitation.id}
          icon={MailOpen}
          tone="success"
          title={t("clinic:invitation.joinTeam", {
            team: invitation.clinicName ?? t("clinic:invitation.lab"),
          })}
          description={t(`role.invitation.${invitation.role}`)}
          onPress={() => onChoose({ role: invitation.role, invitation })}
        />
      ))}
      <ChoiceCard
        icon={Hospital}
        title={
          invitations.length > 0
            ? t("role.newClinicTitle")
            : t("role.clinicTitle")
        }
        description={t("role.clinicDescription")}
        onPress={() => onChoose({ role: "clinician" })}
      />
      <ChoiceCard
        icon={Footprints}
        title={t("role.patientTitle")}
        description={t("role.patientDescription")}
        onPress={() => onChoose({ role: "patient" })}
      />
      <TextButton label={t("changeEmail")} onPress={onChangeEmail} />
    </SignInLayout>
  );
}
