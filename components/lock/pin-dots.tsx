import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { useVoiceOver } from "@/components/ui/announcement";
import { themed } from "@/components/ui/theme";
import { RADIUS, SIZE, SPACE } from "@/components/ui/tokens";
import { PIN_LENGTH } from "@/libs/lock/pin-hash";

const SHAKE = [-12, 10, -7, 4, 0];

/** Shakes each time `refusals` grows. A screen reader hears how many digits are in, never which. */
export function PinDots({
  count,
  refusals,
}: {
  count: number;
  refusals: number;
}): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shaking = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const label = `${count} of ${PIN_LENGTH} digits entered`;
  useVoiceOver(count > 0 ? label : "");

  useEffect(() => {
    if (refusals > 0) {
      offset.set(
        withSequence(...SHAKE.map((to) => withTiming(to, { duration: 55 }))),
      );
    }
  }, [refusals, offset]);

  return (
    <Animated.View
      accessible
      role="status"
      aria-live="polite"
      aria-label={label}
      style={[styles.dots, shaking]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < count && styles.filled]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = themed(({ muted, accent }) => ({
  dots: { flexDirection: "row", gap: SPACE.gutter },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.border,
    borderColor: muted,
  },
  filled: { borderColor: accent, backgroundColor: accent },
}));
