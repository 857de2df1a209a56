import { useIsFocused } from "expo-router";
import type { LayoutChangeEvent } from "react-native";
import {
  useAnimatedReaction,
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

/** The scroll handler for a tab's list. The card follows whichever tab is showing. */
export function useCollapseOnScroll({
  shrunk,
  range,
}: Collapse): ScrollHandlerProcessed {
  const scrolled = useSharedValue(0);
  const showing = useIsFocused();

  useAnimatedReaction(
    () => Math.min(Math.max(scrolled.get(), 0), range),
    (distance) => {
      if (showing) shrunk.set(distance);
    },
    [showing, range],
  );
  return useAnimatedScrollHandler(({ contentOffset }) =>
    scrolled.set(contentOffset.y),
  );
}
