import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
import type { FlatList, View } from "react-native";
import { useIsOverlayOpen, useIsWide } from "../../../components";
import { useDevice } from "../../../core/device";

const INDEX_STEPS_BY_KEY: Readonly<Partial<Record<string, number>>> = {
  ArrowDown: 1,
  ArrowUp: -1,
};

/** Reports key presses while the screen is focused and uncovered. `handleKey` returns true to consume the key. */
export function useShortcut(handleKey: (key: string) => boolean): void {
  const { keyboard } = useDevice();
  const isCovered = useIsOverlayOpen();
  const isEnabled = useIsFocused() && !isCovered;
  const handleLatestKey = useEffectEvent(handleKey);

  useEffect(() => {
    if (isEnabled) return keyboard.onShortcut((key) => handleLatestKey(key));
  }, [keyboard, isEnabled]);
}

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

/** On a wide screen, the arrow keys move the selection, and the keyboard focus follows it. */
export function useListShortcuts<Item extends { readonly id: string }>({
  items = [],
  selectedId,
  onSelect,
}: ListShortcutOptions<Item>): ListShortcutRefs<Item> {
  const isWide = useIsWide();
  const listRef = useRef<FlatList<Item>>(null);
  const selectedRowRef = useRef<View>(null);
  const pendingIndexRef = useRef<number>(null);

  useShortcut((key) => {
    const step = INDEX_STEPS_BY_KEY[key];
    if (!isWide || step === undefined) return false;
    const selectedIndex = items.findIndex(({ id }) => id === selectedId);
    const index = selectedIndex === -1 ? 0 : selectedIndex + step;
    if (index >= 0 && index < items.length) {
      pendingIndexRef.current = index;
      onSelect(items[index].id);
    }
    return true;
  });

  useEffect(() => {
    const index = pendingIndexRef.current;
    pendingIndexRef.current = null;
    if (index === null) return;
    // Focusing scrolls a mounted row into view; virtualization unmounts distant ones.
    if (selectedRowRef.current) selectedRowRef.current.focus();
    else listRef.current?.scrollToIndex({ index, animated: false });
  }, [selectedId]);

  return { listRef, selectedRowRef };
}
