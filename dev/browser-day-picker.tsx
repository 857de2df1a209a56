import { useFieldStyles } from "@/components/fields/field";
import { TextButton } from "@/components/ui/button";
import { HStack } from "@/components/ui/layout";
import { SchemeContext, usePalette } from "@/components/ui/theme";
import { SIZE, TYPE } from "@/components/ui/tokens";
import type { DayPickerProps } from "@/libs/ports";
import { use, type CSSProperties, type ReactNode } from "react";

const INPUT: CSSProperties = {
  ...TYPE.body,
  flex: 1,
  minWidth: 0,
  minHeight: SIZE.touch,
  border: 0,
  outline: 0,
  background: "none",
};

export function BrowserDayPicker({
  label,
  day,
  onPick,
  onClose,
}: DayPickerProps): ReactNode {
  const { box, focused } = useFieldStyles();

  function finish(): void {
    onPick(day);
    onClose();
  }

  return (
    <HStack gap="md" style={[box, focused]}>
      <input
        type="date"
        aria-label={label}
        autoFocus
        required
        min="1000-01-01"
        max="9999-12-31"
        defaultValue={day}
        onChange={({ target }) => target.validity.valid && onPick(target.value)}
        onKeyDown={({ key }) => key === "Enter" && finish()}
        style={{
          ...INPUT,
          color: usePalette().text,
          colorScheme: use(SchemeContext),
        }}
      />
      <TextButton label="Use this date" onPress={finish} />
    </HStack>
  );
}
