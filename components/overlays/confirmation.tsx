import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { FailureNote } from "@/components/ui/failure-note";
import { HStack, layout } from "@/components/ui/layout";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { SIZE, SPACE } from "@/components/ui/tokens";
import { useTask } from "@/hooks/app/use-task";
import { Dialog } from "./overlay";

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  disabled?: boolean;
  /** If this fails, the dialog stays open and says why. */
  onConfirm(): Promise<void> | void;
  onCancel(): void;
  children?: ReactNode;
};

/** Asks before something that cannot be undone. */
export function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  disabled,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const task = useTask();
  // Through the task, so that nothing can look cancelled once it has begun.
  const cancel = (): void => task.run(onCancel);

  return (
    <Dialog title={title} onClose={cancel}>
      <Text tone="muted">{message}</Text>
      {children}
      <FailureNote failure={task.failure} />
      {task.busy ? (
        <View style={[layout.centred, styles.buttons]}>
          <Spinner />
        </View>
      ) : (
        <HStack wrap style={styles.buttons}>
          <Button
            look="neutral"
            label={cancelLabel}
            onPress={cancel}
            style={layout.grow}
          />
          <Button
            look="destructive"
            label={confirmLabel}
            disabled={disabled}
            onPress={() => task.run(onConfirm)}
            style={layout.grow}
          />
        </HStack>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { minHeight: SIZE.button, marginTop: SPACE.sm, rowGap: SPACE.sm },
});
