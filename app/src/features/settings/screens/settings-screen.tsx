import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import packageJson from "../../../../package.json";
import {
  AppText,
  BrandMark,
  PageLayout,
  ScrollBody,
  TopBar,
} from "../../../components";
import { useCurrentUser } from "../../../core/auth/use-session";
import type { RootScreenProps } from "../../../core/routes";
import { space } from "../../../theme/tokens";
import { ReceivedInvitations } from "../../clinic";
import { AboutGroup } from "../components/about-group";
import { AccountGroup } from "../components/account-group";
import { ClinicGroup } from "../components/clinic-group";
import { LabGroup } from "../components/lab-group";
import { ProfileCard } from "../components/profile-card";

function MembershipSettings(): ReactElement {
  const { role, clinicId } = useCurrentUser();
  if (role === "manufacturer") return <LabGroup />;
  return clinicId === null ? <ReceivedInvitations /> : <ClinicGroup />;
}

export function SettingsScreen({
  navigation,
}: RootScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  // The team's screens have no route until the user has consented.
  const hasConsented = !navigation.getState().routeNames.includes("Consent");
  return (
    <PageLayout
      header={
        <TopBar
          title={t("common:settings")}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <ScrollBody>
        <ProfileCard />
        {hasConsented && <MembershipSettings />}
        <AboutGroup />
        <AccountGroup />
        <View style={styles.footer}>
          <BrandMark size={36} />
          <AppText variant="label" isCentered>
            {t("version", { version: packageJson.version })}
          </AppText>
          <AppText variant="secondary" color="muted" isCentered>
            {t("common:noMedicalAdvice")}
          </AppText>
        </View>
      </ScrollBody>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", gap: space.xs, paddingVertical: space.lg },
});
