import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from "react";
import type { FlatList, View } from "react-native";
import { useIsWide } from "../../../components";
import { useShortcut } from "./use-shortcut";

interface ListShortcutOptions<Item> {
  readonly items: readonly Item[] | undefined;
  readonly selectedId: string | undefined;
  readonly onSelect: (id: string) => void;
}

interface ListShortcutRefs<Item> {
  readonly listRef: RefObject<FlatList<Item> | null>;
  /** For the selected row only. */
  readonly selectedRowRef: RefObject<View | null>;
}

/** On a wide screen, Up and Down move the selection with the keyboard focus, and Left returns the focus to it. */
export function useListShortcuts<Item extends { readonly id: string }>({
  items = [],
  selectedId,
  onSelect,
}: ListShortcutOptions<Item>): ListShortcutRefs<Item> {
  const isEnabled = useIsWide();
  const listRef = useRef<FlatList<Item>>(null);
  const selectedRowRef = useRef<View>(null);
  const idToFocusRef = useRef<string>(null);
  const selectedIndex = items.findIndex(({ id }) => id === selectedId);

  function moveSelection(step: 1 | -1): void {
    const index = Math.max(0, selectedIndex + step);
    if (index === selectedIndex || index >= items.length) return;
    idToFocusRef.current = items[index].id;
    onSelect(items[index].id);
  }

  /** Focusing scrolls a mounted row into view; virtualization unmounts distant ones. */
  function revealSelectedRow(): void {
    if (selectedRowRef.current) selectedRowRef.current.focus();
    else if (selectedIndex !== -1)
      listRef.current?.scrollToIndex({ index: selectedIndex, animated: false });
  }

  useShortcut("ArrowDown", () => moveSelection(1), { isEnabled });
  useShortcut("ArrowUp", () => moveSelection(-1), { isEnabled });
  useShortcut("ArrowLeft", revealSelectedRow, { isEnabled });

  const followSelection = useEffectEvent(revealSelectedRow);
  useLayoutEffect(() => {
    if (idToFocusRef.current !== selectedId) return;
    idToFocusRef.current = null;
    followSelection();
  }, [selectedId]);

  return { listRef, selectedRowRef };
}
