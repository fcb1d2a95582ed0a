import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextButton } from "../../../../components";
import { useDamagedDraftIds, useDrafts } from "../../../../core/drafts";
import { searchDrafts } from "../../domain/order-filters";
import { DamagedDraftCard } from "./damaged-draft-card";
import { DraftCard } from "./draft-card";

/** More would push the placed orders off a phone's screen. */
const COLLAPSED_DRAFT_COUNT = 2;

interface DraftCardsProps {
  readonly searchText?: string;
}

export function DraftCards({ searchText = "" }: DraftCardsProps): ReactElement {
  const { t } = useTranslation("orders");
  const drafts = searchDrafts(useDrafts(), searchText);
  const damagedIds = useDamagedDraftIds();
  const [isExpanded, setIsExpanded] = useState(false);
  const extraCount = drafts.length - COLLAPSED_DRAFT_COUNT;
  const visibleDrafts = isExpanded
    ? drafts
    : drafts.slice(0, COLLAPSED_DRAFT_COUNT);

  return (
    <>
      {damagedIds.map((draftId) => (
        <DamagedDraftCard key={draftId} draftId={draftId} />
      ))}
      {visibleDrafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {extraCount > 0 && (
        <TextButton
          label={
            isExpanded
              ? t("draft.showFewer")
              : t("draft.showMore", { count: extraCount })
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
