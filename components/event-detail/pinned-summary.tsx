import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { themed } from "@/components/ui/theme";
import { SPACE } from "@/components/ui/tokens";
import { useOpenEvent } from "./event-context";
import { HeroCard } from "./hero-card";
import { TabBar } from "./tab-bar";
import { COMPACT_HEIGHT, useRising } from "./use-collapse";

export function PinnedSummary(): ReactNode {
  const { collapse } = useOpenEvent();
  const { shrunk, range, onTabsLayout } = collapse;
  const rising = useRising(collapse);
  const styles = useStyles();
  const [compact, setCompact] = useState(false);

  useAnimatedReaction(
    () => range - shrunk.get() < COMPACT_HEIGHT / 2,
    (now, before) => {
      if (now !== before) scheduleOnRN(setCompact, now);
    },
    [range],
  );

  return (
    <View style={styles.pinned}>
      {/* A drag on the open card scrolls the list under it. The compact one has rows under it, which must not take taps. */}
      <View style={[styles.backing, !compact && styles.untouchable]}>
        <Animated.View style={[styles.page, rising]} />
      </View>
      <HeroCard compact={compact} />
      <Animated.View onLayout={onTabsLayout} style={[styles.tabs, rising]}>
        <TabBar />
      </Animated.View>
    </View>
  );
}

const useStyles = themed(({ page }) => ({
  pinned: {
    position: "absolute",
    zIndex: 2,
    top: 0,
    left: SPACE.gutter,
    right: SPACE.gutter,
    pointerEvents: "box-none",
  },
  backing: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  page: { flex: 1, backgroundColor: page },
  untouchable: { pointerEvents: "none" },
  tabs: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
}));
