import type { FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useSetAtom } from "jotai";
import {
  useEffect,
  useEffectEvent,
  type ReactNode,
  type RefObject,
} from "react";
import { useOpenEvent } from "@/components/event-detail/event-context";
import type { ListItem } from "@/libs/view/day-groups";
import { justSavedAtom } from "@/state/just-saved";

const MARK_MS = 1_600;

type Props = {
  list: RefObject<FlashListRef<ListItem> | null>;
  index: number;
  /** Of all that lies over the list's top while the summary is open. */
  summaryHeight: number;
};

/** Once its form has closed, brings the row that was just saved into view, and a moment later ends its mark. */
export function RowFinder({ list, index, summaryHeight }: Props): ReactNode {
  const { shrunk, range } = useOpenEvent().collapse;
  const setJustSaved = useSetAtom(justSavedAtom);
  const focused = useIsFocused();

  const reveal = useEffectEvent(async () => {
    const rows = list.current;
    const row = rows?.getLayout(index);
    if (!rows || !row) return;
    const top =
      row.y + rows.getFirstItemOffset() - rows.getAbsoluteLastScrollOffset();
    if (
      top >= summaryHeight - shrunk.get() &&
      top + row.height <= rows.getWindowSize().height
    ) {
      return;
    }

    await rows.scrollToIndex({ index, viewPosition: 0.7, animated: false });
    // A summary that is left half closed would hide the new balance.
    const offset = rows.getAbsoluteLastScrollOffset();
    if (offset > 0 && offset < range) {
      list.current?.scrollToOffset({ offset: range, animated: false });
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
