import type { PrescriptionText } from "@solewright/domain";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  cardStyles,
  layoutStyles,
  PageLayout,
  QueryContent,
  Row,
  ScrollBody,
  StateMessage,
  TopBar,
} from "../../../components";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
import type { RootScreenProps } from "../../../core/routes";
import { space } from "../../../theme/tokens";
import { PrescriptionTextSheet } from "../components/prescription-text-sheet";
import { RemoveTextButton } from "../components/remove-text-button";
import { usePrescriptionTexts } from "../hooks/use-prescription-texts";

function SavedTextCard({ id, text }: PrescriptionText): ReactElement {
  return (
    <Row style={[cardStyles.surface, styles.card]}>
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
      <RemoveTextButton id={id} text={text} />
    </Row>
  );
}

function SavedTextList({
  texts,
}: {
  readonly texts: readonly PrescriptionText[];
}): ReactElement {
  const { t } = useTranslation("clinic");
  if (texts.length === 0) {
    return (
      <StateMessage
        icon={NotebookPen}
        title={t("texts.emptyTitle")}
        message={t("texts.emptyMessage")}
      />
    );
  }
  return (
    <>
      <AppText color="muted">{t("texts.description")}</AppText>
      {texts.map((text) => (
        <SavedTextCard key={text.id} {...text} />
      ))}
    </>
  );
}

export function PrescriptionTextsScreen({
  navigation,
}: RootScreenProps<"PrescriptionTexts">): ReactElement {
  const { t } = useTranslation("clinic");
  const isOnline = useIsOnline();
  const query = usePrescriptionTexts();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <PageLayout
      offlineMessage={t("texts.offline")}
      header={
        <TopBar title={t("texts.title")} onBack={() => navigation.goBack()} />
      }
      footer={
        <Button
          icon={Plus}
          label={t("texts.add")}
          disabled={!isOnline}
          onPress={() => setIsAdding(true)}
          style={layoutStyles.grow}
        />
      }
    >
      <ScrollBody>
        <QueryContent query={query}>
          {(texts) => <SavedTextList texts={texts} />}
        </QueryContent>
      </ScrollBody>
      {isAdding && <PrescriptionTextSheet onClose={() => setIsAdding(false)} />}
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "flex-start", padding: space.xs, paddingLeft: space.lg },
  text: { flex: 1, paddingVertical: space.md },
});
