import { useLayoutEffect } from "react";
import type { LayoutChangeEvent } from "react-native";
import {
  clamp,
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from "react-native-reanimated";
import { useHeight } from "@/components/ui/use-height";

/** The height of the hero card once it is one line. */
export const COMPACT_HEIGHT = 48;

/**
 * The hero card and the tab bar lie over each tab's list. The card shrinks by as
 * much as the list has scrolled, so the list itself never changes size.
 */
export type Collapse = {
  /** How far the card has shrunk, from 0 to `range`. */
  shrunk: SharedValue<number>;
  range: number;
  /** The room that a list leaves at its top. */
  inset: number;
  onHeroLayout(event: LayoutChangeEvent): void;
  onTabsLayout(event: LayoutChangeEvent): void;
};

export function useCollapse(): Collapse {
  const shrunk = useSharedValue(0);
  const [hero, onHeroLayout] = useHeight(178);
  const [tabs, onTabsLayout] = useHeight(64);
  return {
    shrunk,
    range: hero - COMPACT_HEIGHT,
    inset: hero + tabs,
    onHeroLayout,
    onTabsLayout,
  };
}

/** The scroll handler for a tab's list, which starts at its top with the card open. */
export function useCollapseOnScroll({
  shrunk,
  range,
}: Collapse): ScrollHandlerProcessed {
  useLayoutEffect(() => shrunk.set(0), [shrunk]);
  return useAnimatedScrollHandler(({ contentOffset }) =>
    shrunk.set(clamp(contentOffset.y, 0, range)),
  );
}
