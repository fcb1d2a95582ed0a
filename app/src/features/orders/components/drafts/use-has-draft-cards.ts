import { startTransition, useEffect, useState } from "react";
import { useSession } from "../../../../core/auth/use-session";
import type { DraftService } from "../../../../core/drafts";
import { searchDrafts } from "../../domain/order-filters";

function hasMatchingCards(drafts: DraftService, searchText: string): boolean {
  return (
    drafts.store.getState().damagedIds.length > 0 ||
    searchDrafts(drafts.listDrafts(), searchText).length > 0
  );
}

/**
 * A boolean that changes in a transition, so that the list screen beneath the
 * wizard delays no tap in it. `useStore` would re-render that screen at once.
 */
export function useHasDraftCards(searchText = ""): boolean {
  const { drafts } = useSession();
  const [hasCards, setHasCards] = useState(() =>
    hasMatchingCards(drafts, searchText),
  );

  useEffect(() => {
    const updateHasCards = (): void =>
      startTransition(() => setHasCards(hasMatchingCards(drafts, searchText)));
    updateHasCards();
    return drafts.store.subscribe(updateHasCards);
  }, [drafts, searchText]);
  return hasCards;
}
