import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { usePalette } from "@/components/ui/theme";
import { RADIUS } from "@/components/ui/tokens";
import { balanceOf } from "@/libs/money/balance";
import { useOpenEvent } from "./event-context";
import { HERO_LOOKS, HeroFigures, HeroLine } from "./hero-figures";
import { HeroFoot } from "./hero-foot";
import { useRising } from "./use-collapse";

/**
 * The event's summary. It slides up inside a frame of its own shape, which keeps its
 * top corners round, while its figures stay put. Once `compact`, one line takes the place of the rest.
 */
export function HeroCard({ compact }: { compact: boolean }): ReactNode {
  const { event, collapse } = useOpenEvent();
  const look =
    HERO_LOOKS[balanceOf(event).standing === "over" ? "over" : "usual"];
  const backgroundColor = usePalette()[look.ground];
  const rising = useRising(collapse);
  const { shrunk } = collapse;
  const staying = useAnimatedStyle(() => ({
    transform: [{ translateY: shrunk.get() }],
  }));

  const fading = useAnimatedStyle(
    () => ({ opacity: withTiming(compact ? 0 : 1, { duration: 120 }) }),
    [compact],
  );

  return (
    <View
      role="region"
      aria-label="Summary"
      onLayout={collapse.onHeroLayout}
      style={styles.frame}
    >
      <Animated.View
        style={[styles.card, styles.untouchable, { backgroundColor }, rising]}
      />
      <Animated.View
        aria-hidden={compact}
        style={[styles.untouchable, styles.window, rising, fading]}
      >
        <Animated.View style={staying}>
          <HeroFigures event={event} look={look} />
        </Animated.View>
      </Animated.View>
      <Animated.View
        aria-hidden={compact}
        inert={compact}
        style={[compact && styles.untouchable, styles.foot, rising, fading]}
      >
        <HeroFoot event={event} look={look} />
      </Animated.View>
      {compact && <HeroLine event={event} look={look} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS.hero,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  card: { position: "absolute", inset: 0, borderRadius: RADIUS.hero },
  foot: {
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    overflow: "hidden",
  },
  window: { overflow: "hidden" },
  untouchable: { pointerEvents: "none" },
});
