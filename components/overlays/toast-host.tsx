import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { Toaster } from "sonner-native";
import { layout } from "@/components/ui/layout";
import { SIZE, SPACE } from "@/components/ui/tokens";

const DURATION_MS = 5_000;
const ANIMATION = { enter: FadeIn.duration(150), exit: FadeOut.duration(100) };

type Props = {
  /** How far above the foot of its parent toasts stand. */
  offset: number;
  besideFloatingButton?: boolean;
};

/** Each screen has one, since a modal route hides the others. Toasts follow the focus. */
export function ToastHost({ offset, besideFloatingButton }: Props): ReactNode {
  const keyboard = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  if (!useIsFocused()) return null;
  return (
    <View
      style={[
        layout.layer,
        styles.host,
        besideFloatingButton && styles.besideButton,
      ]}
    >
      {/* The full-window overlay would lie above the privacy cover, and hold VoiceOver's focus. */}
      <Toaster
        position="bottom-center"
        animation={ANIMATION}
        duration={DURATION_MS}
        gap={SPACE.sm}
        offset={offset + keyboard}
        fullWindowOverlay={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { zIndex: 3, marginHorizontal: SPACE.gutter },
  besideButton: { marginRight: SPACE.lg + SIZE.fab + SPACE.md },
});
