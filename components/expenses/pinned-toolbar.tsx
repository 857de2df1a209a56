import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated from "react-native-reanimated";
import { useOpenEvent } from "@/components/event-detail/event-context";
import { useRising } from "@/components/event-detail/use-collapse";
import { themed } from "@/components/ui/theme";
import { SPACE } from "@/components/ui/tokens";

/** For each word of a chip, so that three fit the line at any text size. */
export const TOOLBAR_WORD_ROOM = 56;

type Props = Pick<ViewProps, "onLayout" | "children">;

/** Stays under the tab bar, and rises with it as the hero card shrinks. */
export function PinnedToolbar({ children, onLayout }: Props): ReactNode {
  const { collapse } = useOpenEvent();
  const styles = useStyles();
  const rising = useRising(collapse);

  return (
    <Animated.View
      onLayout={onLayout}
      style={[styles.toolbar, { top: collapse.inset }, rising]}
    >
      {children}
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
    gap: SPACE.xs,
    paddingBottom: SPACE.sm,
    backgroundColor: page,
  },
}));
