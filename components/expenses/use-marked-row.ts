import type { FlashListRef } from "@shopify/flash-list";
import { useNavigation } from "expo-router";
import { useAtom } from "jotai";
import { useEffect, useEffectEvent, type RefObject } from "react";
import { isExpense, type ListItem } from "@/libs/view/day-groups";
import { justSavedAtom } from "@/state/just-saved";

const MARK_MS = 1_600;

/**
 * Brings a row that was just saved into view, and returns its id for a moment.
 * `coveredHeight` gives how much of the list's top the summary lies over.
 */
export function useMarkedRow(
  list: RefObject<FlashListRef<ListItem> | null>,
  items: readonly ListItem[],
  coveredHeight: () => number,
): string | null {
  const [id, setId] = useAtom(justSavedAtom);
  const navigation = useNavigation();

  const reveal = useEffectEvent(() => {
    const index = items.findIndex((item) => isExpense(item) && item.id === id);
    const row = index < 0 ? undefined : list.current?.getLayout(index);
    if (!list.current || !row) return;
    const top =
      row.y +
      list.current.getFirstItemOffset() -
      list.current.getAbsoluteLastScrollOffset();
    if (
      top < coveredHeight() ||
      top + row.height > list.current.getWindowSize().height
    ) {
      void list.current.scrollToIndex({
        index,
        viewPosition: 0.7,
        animated: false,
      });
    }
  });

  useEffect(() => {
    if (id === null) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function start(): void {
      reveal();
      timer ??= setTimeout(() => setId(null), MARK_MS);
    }
    // The moment starts once the form has closed.
    if (navigation.isFocused()) start();
    const stopListening = navigation.addListener("focus", start);
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [id, setId, navigation]);

  return id;
}
