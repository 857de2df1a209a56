import { useSegments } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast, Toaster } from "sonner-native";
import { useVoiceOver } from "./announcement";
import { HStack, layout } from "./layout";
import { Tappable } from "./tappable";
import { Text } from "./text";
import { themed } from "./theme";
import { RADIUS, SIZE, SPACE } from "./tokens";

const DURATION_MS = 5_000;
/** More than anyone can delete in that time, so that no Undo is pushed out. */
const MOST_TOASTS = 20;

const ANIMATION = { enter: FadeIn.duration(150), exit: FadeOut.duration(100) };

type Action = { label: string; onPress(): void };

function Toast({
  message,
  action,
}: {
  message: string;
  action?: Action;
}): ReactNode {
  const styles = useStyles();
  useVoiceOver(message);
  return (
    <HStack role="status" style={styles.toast}>
      <Text
        type="chip"
        tone="onToast"
        numberOfLines={action && 2}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Tappable
          onPress={action.onPress}
          style={[layout.centred, styles.action]}
        >
          <Text type="strong" tone="toastAction" centred>
            {action.label}
          </Text>
        </Tappable>
      )}
    </HStack>
  );
}

/** Taking the action also closes the toast. */
export function showToast(message: string, action?: Action): void {
  function act(): void {
    toast.dismiss(id);
    action?.onPress();
  }
  const id = toast.custom(
    <Toast message={message} action={action && { ...action, onPress: act }} />,
  );
}

/** Keeps toasts beside a floating button, and above the button at the foot of a form. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const [, screen]: string[] = useSegments();
  const hasFloatingButton = screen === undefined || screen === "event";
  const offset =
    useSafeAreaInsets().bottom +
    SPACE.lg +
    (screen === "(modal)" ? SIZE.button : 0);

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        style={[
          layout.column,
          layout.gutters,
          styles.layer,
          hasFloatingButton && styles.besideButton,
        ]}
      >
        <View style={styles.layer}>
          {/* The full-window overlay would lie above the privacy cover, and hold VoiceOver's focus. */}
          <Toaster
            position="bottom-center"
            animation={ANIMATION}
            duration={DURATION_MS}
            visibleToasts={MOST_TOASTS}
            gap={SPACE.sm}
            offset={offset}
            fullWindowOverlay={false}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  layer: { flex: 1, pointerEvents: "box-none" },
  besideButton: { paddingRight: SPACE.lg + SIZE.fab + SPACE.md },
  toast: {
    minHeight: SIZE.fab,
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.button,
    backgroundColor: palette.toast,
  },
  message: { flex: 1, marginVertical: SPACE.sm },
  action: { minHeight: SIZE.touch, minWidth: SIZE.touch, maxWidth: "50%" },
}));
