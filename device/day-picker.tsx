import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import type { ReactNode } from "react";
import { Button, Platform } from "react-native";
import { dayOf, localNoon, type Day } from "@/libs/days";
import type { DayPickerProps } from "@/libs/ports";

/** A dialog on Android. On iOS a calendar in the form, which reports each tap and each turn of its wheels. */
export function DayPicker({
  day,
  accent,
  onPick,
  onClose,
}: DayPickerProps): ReactNode {
  const inline = Platform.OS === "ios";

  function finish(picked: Day): void {
    onPick(picked);
    onClose();
  }

  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={localNoon(day)}
        accentColor={accent}
        onValueChange={(_, date) => (inline ? onPick : finish)(dayOf(date))}
        onDismiss={onClose}
      />
      {inline && (
        <Button
          title="Use this date"
          color={accent}
          onPress={() => finish(day)}
        />
      )}
    </>
  );
}
