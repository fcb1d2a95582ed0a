import { StackActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Button, Card, layoutStyles, Row } from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { useWizardNavigation } from "../../../core/wizard-routes";
import { colors } from "../../../theme/tokens";
import { useStep } from "../hooks/use-step";
import { useStepNavigation } from "../hooks/use-step-navigation";

interface ProblemCardProps {
  readonly title: string;
  readonly message: string;
  readonly actions: readonly {
    readonly label: string;
    readonly onPress: () => void;
  }[];
}

function ProblemCard({
  title,
  message,
  actions,
}: ProblemCardProps): ReactElement {
  return (
    <Card role="alert" title={title} style={styles.card}>
      <AppText>{message}</AppText>
      <Row wraps>
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            variant="outlined"
            isCompact
            style={layoutStyles.grow}
          />
        ))}
      </Row>
    </Card>
  );
}

/** Explains what stops the draft from being sent, and offers the ways to resolve it. */
export function DraftNotices(): ReactElement | null {
  const { t } = useTranslation("ordering");
  const navigation = useWizardNavigation();
  const { drafts } = useSession();
  const { draft, step } = useStep();
  const { editStep } = useStepNavigation();
  const { id, problem, patient } = draft;

  if (problem?.type === "patient_missing") {
    const restoreAction = {
      label: t("patientMissing.restore"),
      onPress: () => drafts.restorePatient(id),
    };
    const chooseAction = {
      label: t("patientMissing.choose"),
      onPress: () => editStep("patient"),
    };
    return (
      <ProblemCard
        title={t("patientMissing.title", { name: patient?.fullName })}
        message={t("patientMissing.message")}
        actions={
          step === "patient" ? [restoreAction] : [restoreAction, chooseAction]
        }
      />
    );
  }
  if (problem?.type === "already_placed") {
    const openOrder = (): void =>
      navigation
        .getParent()
        ?.dispatch(StackActions.replace("OrderDetail", { orderId: id }));
    return (
      <ProblemCard
        title={t("alreadyPlaced.title", { orderNumber: problem.orderNumber })}
        message={t("alreadyPlaced.message")}
        actions={[{ label: t("alreadyPlaced.open"), onPress: openOrder }]}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.warningTint, borderColor: colors.warning },
});
