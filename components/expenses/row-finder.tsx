import type { FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useSetAtom } from "jotai";
import {
  useEffect,
  useEffectEvent,
  type ReactNode,
  type RefObject,
} from "react";
import type { ListItem } from "@/libs/view/day-groups";
import { justSavedAtom } from "@/state/just-saved";

const MARK_MS = 1_600;

type Props = {
  list: RefObject<FlashListRef<ListItem> | null>;
  index: number;
  /** How much of the list's top the summary lies over. */
  coveredHeight(): number;
};

/** Once its form has closed, brings the row that was just saved into view, and a moment later ends its mark. */
export function RowFinder({ list, index, coveredHeight }: Props): ReactNode {
  const setJustSaved = useSetAtom(justSavedAtom);
  const focused = useIsFocused();

  const reveal = useEffectEvent(() => {
    const row = list.current?.getLayout(index);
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
    if (!focused) return;
    reveal();
    const timer = setTimeout(() => setJustSaved(null), MARK_MS);
    return () => clearTimeout(timer);
  }, [focused, setJustSaved]);

  return null;
}
