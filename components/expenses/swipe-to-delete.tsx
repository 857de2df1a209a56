import { useLayoutEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { FittedText } from "@/components/ui/fitted-text";
import { Icon } from "@/components/ui/icon";
import { layout, VStack } from "@/components/ui/layout";
import { themed } from "@/components/ui/theme";
import { SIZE } from "@/components/ui/tokens";

const RED_WIDTH = 84;
/** How far a finger moves before it counts as a swipe, or as a scroll. */
const SLOP = 12;

type Props = {
  /** Lists reuse rows, so a new id puts the row back in place. */
  id: string;
  /** Resolves to whether the row has gone. If not, it slides back. */
  onDelete(): Promise<boolean>;
  /** A swipe by mouse also clicks, so the row must ignore presses while `swiping`. */
  children(swiping: boolean): ReactNode;
};

/** Letting go past the red area deletes at once. */
export function SwipeToDelete({ id, onDelete, children }: Props): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  if (swipedId !== null && swipedId !== id) setSwipedId(null);
  useLayoutEffect(() => offset.set(0), [id, offset]);

  const swipe = useMemo(() => {
    function slideBack(): void {
      offset.set(
        withTiming(0, { duration: 160 }, (finished) => {
          if (finished) scheduleOnRN(setSwipedId, null);
        }),
      );
    }
    async function release(pastRed: boolean): Promise<void> {
      if (pastRed) offset.set(withTiming(-SIZE.column, { duration: 160 }));
      if (!pastRed || !(await onDelete())) slideBack();
    }
    return Gesture.Pan()
      .activeOffsetX(-SLOP)
      .failOffsetY([-SLOP, SLOP])
      .onStart(() => scheduleOnRN(setSwipedId, id))
      .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
      .onEnd(({ translationX }, letGo) =>
        scheduleOnRN(release, letGo && translationX <= -RED_WIDTH),
      );
  }, [id, offset, onDelete]);

  return (
    <View>
      {swipedId !== null && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
          <VStack fill gap="hair" style={[layout.centred, styles.action]}>
            <Icon name="trash-2" tone="onDanger" />
            <FittedText type="badge" tone="onDanger" room={RED_WIDTH}>
              Delete
            </FittedText>
          </VStack>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.front, sliding]}>
          {children(swipedId !== null)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themed(({ danger, card }) => ({
  behind: { alignItems: "flex-end", backgroundColor: danger },
  action: { width: RED_WIDTH },
  front: { backgroundColor: card },
}));
