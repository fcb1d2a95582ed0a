import { useStore } from "zustand";
import { useSession } from "../../../../core/auth/use-session";
import { searchDrafts } from "../../domain/order-filters";

/** A boolean, so that edits in the wizard do not re-render the list screen beneath it. */
export function useHasDraftCards(searchText = ""): boolean {
  const { drafts } = useSession();
  return useStore(
    drafts.store,
    ({ damagedIds }) =>
      damagedIds.length > 0 ||
      searchDrafts(drafts.listDrafts(), searchText).length > 0,
  );
}
