import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Animated from "react-native-reanimated";
import { useOpenEvent } from "@/components/event-detail/event-context";
import { useRising } from "@/components/event-detail/use-collapse";
import { themed } from "@/components/ui/theme";
import { SPACE } from "@/components/ui/tokens";

type Props = Pick<ViewProps, "onLayout"> & {
  left: ReactNode;
  right: ReactNode;
};

/** Stays under the tab bar, and rises with it as the hero card shrinks. */
export function PinnedToolbar({ left, right, onLayout }: Props): ReactNode {
  const { collapse } = useOpenEvent();
  const styles = useStyles();
  const rising = useRising(collapse);

  return (
    <Animated.View
      onLayout={onLayout}
      style={[styles.toolbar, { top: collapse.inset }, rising]}
    >
      {left}
      <View style={styles.right}>{right}</View>
    </Animated.View>
  );
}

const useStyles = themed(({ page }) => ({
  toolbar: {
    position: "absolute",
    zIndex: 1,
    left: SPACE.gutter,
    right: SPACE.gutter,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
    paddingBottom: SPACE.sm,
    backgroundColor: page,
  },
  right: { maxWidth: "61%" },
}));
