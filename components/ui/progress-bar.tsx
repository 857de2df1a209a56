import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { VStack } from "./layout";
import { Text } from "./text";
import { usePalette } from "./theme";
import { RADIUS, SPACE, type Tone } from "./tokens";

type Props = { label: string; fraction: number; tone?: Tone; track?: Tone };

export function ProgressBar({
  label,
  fraction,
  tone = "accent",
  track = "separator",
}: Props): ReactNode {
  const palette = usePalette();
  const percent = fraction * 100;
  const width = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%` as const) }),
    [percent],
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: palette[track] }]}
    >
      <Animated.View
        style={[
          styles.bar,
          fraction > 0 && styles.started,
          { backgroundColor: palette[tone] },
          width,
        ]}
      />
    </View>
  );
}

/** Shows a long job while it runs. */
export function JobProgress({
  label,
  progress,
}: {
  label: string;
  progress: number | null;
}): ReactNode {
  if (progress === null) return null;
  return (
    <VStack>
      <Text type="caption" tone="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={Math.max(progress, 0.05)} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACE.sm, borderRadius: RADIUS.pill, overflow: "hidden" },
  started: { minWidth: SPACE.sm },
});
