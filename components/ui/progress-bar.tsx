import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { VStack } from "./layout";
import { Text } from "./text";
import { usePalette } from "./theme";
import { RADIUS, SIZE, SPACE, type Tone } from "./tokens";

const HEIGHT = SPACE.sm;
const HATCH_STEP = 6;
/** Slanted strokes, enough for the widest bar. */
const HATCHING = `M-${HEIGHT} ${HEIGHT + 1}${`l10-10m${HATCH_STEP - 10} 10`.repeat(SIZE.column / HATCH_STEP)}`;

type Props = {
  label: string;
  fraction: number;
  /** The part that is solid. The rest of the fill is hatched, for what is still to pay. */
  solid?: number;
  tone?: Tone;
  track?: Tone;
};

export function ProgressBar({
  label,
  fraction,
  solid = fraction,
  tone = "accent",
  track = "separator",
}: Props): ReactNode {
  const palette = usePalette();
  const percent = solid * 100;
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
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { backgroundColor: palette[track] }]}
    >
      {solid < fraction && (
        <View
          style={[styles.bar, styles.hatched, { width: `${fraction * 100}%` }]}
        >
          <Svg width={SIZE.column} height={HEIGHT}>
            <Path
              d={HATCHING}
              stroke={palette[tone]}
              strokeWidth={2}
              opacity={0.8}
            />
          </Svg>
        </View>
      )}
      <Animated.View
        style={[
          styles.bar,
          solid > 0 && styles.started,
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
  hatched: { position: "absolute", minWidth: HEIGHT },
  bar: { height: HEIGHT, borderRadius: RADIUS.pill, overflow: "hidden" },
  started: { minWidth: SPACE.sm },
});
