import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  IconHeading,
  layoutStyles,
  Row,
  showFailure,
} from "../../../../components";
import { useSession } from "../../../../core/auth/use-session";
import { useRootNavigation } from "../../../../core/routes";
import { useDraftDeletion } from "./use-draft-deletion";

export function DamagedDraftCard({
  draftId,
}: {
  readonly draftId: string;
}): ReactElement {
  const { t } = useTranslation("orders");
  const { drafts } = useSession();
  const navigation = useRootNavigation();
  const deleteDraft = useDraftDeletion(draftId);

  async function recoverDraft(): Promise<void> {
    await drafts.recoverDraft(draftId);
    navigation.navigate("Wizard", {
      screen: "ResumeDraft",
      params: { draftId },
    });
  }

  return (
    <Card>
      <IconHeading
        icon={TriangleAlert}
        tone="warning"
        title={t("draft.damagedTitle")}
        description={t("draft.damagedMessage")}
      />
      <Row wraps>
        <Button
          variant="danger"
          isCompact
          label={t("draft.delete")}
          onPress={deleteDraft}
          style={layoutStyles.grow}
        />
        <Button
          variant="outlined"
          isCompact
          label={t("draft.recover")}
          onPress={() => void recoverDraft().catch(showFailure)}
          style={layoutStyles.grow}
        />
      </Row>
    </Card>
  );
}
