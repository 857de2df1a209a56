import { useLayoutEffect, useState } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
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
  scrolled: SharedValue<number>;
  /** How far the card has shrunk, from 0 to `range`. */
  shrunk: DerivedValue<number>;
  range: number;
  /** The room that a list leaves at its top. */
  inset: number;
  /** Whether the card is held at one line, to leave room above the keyboard. */
  held: boolean;
  hold(held: boolean): void;
  onHeroLayout(event: LayoutChangeEvent): void;
  onTabsLayout(event: LayoutChangeEvent): void;
};

export function useCollapse(): Collapse {
  const scrolled = useSharedValue(0);
  const [hero, onHeroLayout] = useHeight(178);
  const [tabs, onTabsLayout] = useHeight(64);
  const [held, hold] = useState(false);
  const range = hero - COMPACT_HEIGHT;
  const shrunk = useDerivedValue(
    () => (held ? range : clamp(scrolled.get(), 0, range)),
    [held, range],
  );
  return {
    scrolled,
    shrunk,
    range,
    inset: hero + tabs,
    held,
    hold,
    onHeroLayout,
    onTabsLayout,
  };
}

/** The style of whatever rises as the card shrinks. A transform, so that scrolling lays nothing out. */
export function useRising({
  shrunk,
}: Collapse): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: -shrunk.get() }],
  }));
}

/** The scroll handler for a tab's list, which starts at its top with the card open. */
export function useCollapseOnScroll({
  scrolled,
}: Collapse): ScrollHandlerProcessed {
  useLayoutEffect(() => scrolled.set(0), [scrolled]);
  return useAnimatedScrollHandler(({ contentOffset }) =>
    scrolled.set(contentOffset.y),
  );
}
