import {
  prescriptionTextSchema,
  sanitizeText,
  type PrescriptionText,
} from "@solewright/domain";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  cardStyles,
  IconTile,
  layoutStyles,
  Notice,
  Row,
  showFailure,
  Touchable,
} from "../../../components";
import { useIsOnline } from "../../../core/connectivity/use-is-online";
import { radii, space } from "../../../theme/tokens";
import {
  RemoveTextButton,
  useAddPrescriptionText,
  usePrescriptionTexts,
} from "../../clinic";
import {
  containsSavedText,
  toggleSavedText,
} from "../domain/prescription-text";
import { FieldGroup } from "./field-group";

interface SavedTextsProps {
  readonly prescription: string;
  readonly onChange: (prescription: string) => void;
}

function SavedTextRow({
  id,
  text,
  prescription,
  onChange,
}: PrescriptionText & SavedTextsProps): ReactElement {
  const { t } = useTranslation("ordering");
  const isInserted = containsSavedText(prescription, text);

  return (
    <Row gap="xs" style={[cardStyles.surface, styles.row]}>
      <Touchable
        aria-label={t(isInserted ? "savedTexts.takeOut" : "savedTexts.insert", {
          text,
        })}
        onPress={() => onChange(toggleSavedText(prescription, text))}
        style={styles.insert}
      >
        <IconTile
          icon={isInserted ? Check : Plus}
          tone={isInserted ? "success" : "action"}
          size={36}
        />
        <AppText numberOfLines={3} style={layoutStyles.fill}>
          {text}
        </AppText>
      </Touchable>
      <RemoveTextButton id={id} text={text} />
    </Row>
  );
}

/** The clinic's own prescription texts, to insert, add and remove. */
export function SavedTexts(props: SavedTextsProps): ReactElement {
  const { t } = useTranslation(["ordering", "common"]);
  const { data: savedTexts, isLoadingError, refetch } = usePrescriptionTexts();
  const addition = useAddPrescriptionText();
  const isOnline = useIsOnline();

  const text = sanitizeText(props.prescription).trim();
  const isNewText =
    prescriptionTextSchema.isValidSync({ text }) &&
    !savedTexts?.some((saved) => saved.text.trim() === text);

  return (
    <FieldGroup title={t("savedTexts.title")}>
      {isLoadingError && (
        <Notice
          tone="warning"
          message={t("savedTexts.loadFailure")}
          action={{ label: t("common:retry"), onPress: () => void refetch() }}
        />
      )}
      {!savedTexts?.length && !isLoadingError && (
        <AppText color="muted">{t("savedTexts.empty")}</AppText>
      )}
      {savedTexts?.map((savedText) => (
        <SavedTextRow key={savedText.id} {...savedText} {...props} />
      ))}
      {isNewText && (
        <Button
          variant="outlined"
          isCompact
          icon={BookmarkPlus}
          label={t(isOnline ? "savedTexts.add" : "savedTexts.addOffline")}
          disabled={!isOnline}
          isBusy={addition.isPending}
          onPress={() => void addition.mutateAsync(text).catch(showFailure)}
        />
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs },
  insert: {
    alignItems: "center",
    borderRadius: radii.card,
    flex: 1,
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
});
