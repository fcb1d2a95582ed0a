import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { layoutStyles, Notice } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { colors } from "../../../theme/tokens";

export function SaveFailureBanner(): ReactElement {
  const { t } = useTranslation(["ordering", "common"]);
  const { drafts } = useSession();
  return (
    <View style={styles.banner}>
      <Notice
        tone="danger"
        message={t("draft.saveFailure")}
        action={{
          label: t("common:retry"),
          onPress: () => void drafts.retrySave(),
        }}
        style={layoutStyles.readableColumn}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.dangerTint },
});
