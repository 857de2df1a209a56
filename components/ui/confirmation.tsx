import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTask } from "@/hooks/app/use-task";
import { Button } from "./button";
import { FailureNote } from "./failure-note";
import { HStack, layout } from "./layout";
import { Dialog } from "./overlay";
import { Text } from "./text";
import { SPACE } from "./tokens";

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

  return (
    <Dialog title={title} onClose={onCancel}>
      <Text tone="muted">{message}</Text>
      {children}
      <FailureNote failure={task.failure} />
      <HStack wrap style={styles.buttons}>
        <Button
          look="neutral"
          label={cancelLabel}
          onPress={onCancel}
          style={layout.grow}
        />
        <Button
          look="destructive"
          label={confirmLabel}
          disabled={disabled}
          onPress={() => task.run(async () => onConfirm())}
          style={layout.grow}
        />
      </HStack>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACE.sm, rowGap: SPACE.sm },
});
