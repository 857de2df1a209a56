import type { ReactNode } from "react";
import { toast } from "sonner-native";
import { tellVoiceOver } from "@/components/ui/announcement";
import { FittedText } from "@/components/ui/fitted-text";
import { HStack, layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SIZE, SPACE } from "@/components/ui/tokens";

type Action = { label: string; onPress(): void };

function Toast({
  message,
  action,
}: {
  message: string;
  action?: Action;
}): ReactNode {
  const styles = useStyles();
  return (
    <HStack role="status" aria-live="polite" wrap style={styles.toast}>
      <FittedText type="chip" tone="onToast" lines={3} style={styles.message}>
        {message}
      </FittedText>
      {action && (
        <Tappable
          onPress={action.onPress}
          style={[layout.centred, styles.action]}
        >
          <Text type="strong" tone="toastAction">
            {action.label}
          </Text>
        </Tappable>
      )}
    </HStack>
  );
}

/** Returns a function that takes the toast down. `onExpire` hears of any other end. */
export function presentToast(
  message: string,
  action?: Action,
  onExpire?: () => void,
): () => void {
  let takenDown = false;
  const ended = (): void => void (takenDown || onExpire?.());
  tellVoiceOver(message);
  const id = toast.custom(<Toast message={message} action={action} />, {
    onAutoClose: ended,
    onDismiss: ended,
  });
  return () => {
    takenDown = true;
    toast.dismiss(id);
  };
}

let takeDownLast: (() => void) | null = null;

export function hideToast(): void {
  takeDownLast?.();
  takeDownLast = null;
}

/** Takes the place of the last message, so that toasts never pile up. Its action also closes it. */
export function showToast(message: string, action?: Action): void {
  function act(): void {
    hideToast();
    action?.onPress();
  }
  hideToast();
  takeDownLast = presentToast(message, action && { ...action, onPress: act });
}

const useStyles = themed((palette) => ({
  toast: {
    minHeight: SIZE.fab,
    alignContent: "center",
    justifyContent: "flex-end",
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.button,
    backgroundColor: palette.toast,
  },
  message: { flexGrow: 1, flexBasis: "62%", marginVertical: SPACE.sm },
  action: { minHeight: SIZE.touch, minWidth: SIZE.touch, maxWidth: "100%" },
}));
