import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { themed } from "@/components/ui/theme";
import { SPACE } from "@/components/ui/tokens";
import { useOpenEvent } from "./event-context";
import { HeroCard } from "./hero-card";
import { TabBar } from "./tab-bar";

export function PinnedSummary(): ReactNode {
  const { shrunk, range, onTabsLayout } = useOpenEvent().collapse;
  const styles = useStyles();
  const [compact, setCompact] = useState(false);

  useAnimatedReaction(
    () => shrunk.get() > range * 0.7,
    (now, before) => {
      if (now !== before) scheduleOnRN(setCompact, now);
    },
    [range],
  );

  return (
    <View style={styles.pinned}>
      {/* A drag on the open card scrolls the list under it. The compact one has rows under it, which must not take taps. */}
      <View style={!compact && styles.untouchable}>
        <HeroCard compact={compact} />
      </View>
      <View onLayout={onTabsLayout} style={styles.tabs}>
        <TabBar />
      </View>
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
    backgroundColor: page,
    pointerEvents: "box-none",
  },
  untouchable: { pointerEvents: "none" },
  tabs: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
}));
