import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  FOOT_VIEWS,
  FootDrawing,
  IconTile,
  MenuRow,
  OptionCard,
  Row,
} from "../../../components";
import { useSession } from "../../../core/auth/use-session";
import { colors, radii, space } from "../../../theme/tokens";
import { PHOTOGRAPHERS } from "../../capture";
import { useStep } from "../hooks/use-step";
import { StepBody } from "./step-body";

const ICONS = { helper: Users, self: User };

/** Asks a direct patient who takes the photos, which decides the camera's guides and timer. */
export function PhotographerQuestion({
  onAnswer,
}: {
  readonly onAnswer: () => void;
}): ReactElement {
  const { t } = useTranslation("ordering");
  const { drafts } = useSession();
  const { draft } = useStep();
  return (
    <StepBody
      question={t("photographer.question")}
      explanation={t("photographer.explanation")}
    >
      <View
        role="radiogroup"
        aria-label={t("photographer.question")}
        style={styles.options}
      >
        {PHOTOGRAPHERS.map((photographer) => (
          <OptionCard
            key={photographer}
            role="radio"
            title={t(`photographer.${photographer}.answer`)}
            description={t(`photographer.${photographer}.description`)}
            leading={<IconTile icon={ICONS[photographer]} size={56} />}
            isSelected={draft.wizard.photographer === photographer}
            onPress={() => {
              // Not `editDraft`: this answer alone is no reason to keep the draft.
              drafts.updateDraft(draft.id, { wizard: { photographer } });
              onAnswer();
            }}
          />
        ))}
      </View>
      <AppText variant="heading" headingLevel={2} style={styles.previewTitle}>
        {t("photographer.previewTitle")}
      </AppText>
      <Row style={styles.views}>
        {FOOT_VIEWS.map((view) => (
          <View key={view} style={styles.view}>
            <View style={styles.drawing}>
              <FootDrawing view={view} strokeWidth={5} />
            </View>
            <AppText variant="secondary" color="muted" isCentered>
              {t(`photographer.views.${view}`)}
            </AppText>
          </View>
        ))}
      </Row>
    </StepBody>
  );
}

export function PhotographerSummary({
  onPress,
}: {
  readonly onPress: () => void;
}): ReactElement {
  const { t } = useTranslation("ordering");
  const photographer = useStep().draft.wizard.photographer ?? "helper";
  return (
    <Card style={styles.summary}>
      <MenuRow
        icon={ICONS[photographer]}
        title={t(`photographer.${photographer}.summary`)}
        description={t("photographer.change")}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.md },
  previewTitle: { marginTop: space.md },
  views: { alignItems: "flex-start" },
  view: { flex: 1, gap: space.xs },
  drawing: {
    backgroundColor: colors.actionTint,
    borderRadius: radii.card,
    height: 140,
    padding: space.sm,
  },
  summary: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
