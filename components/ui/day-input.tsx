import { useEffect, type ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import type { Day } from "@/libs/days";
import type { DayPickerProps } from "@/libs/ports";
import { IconButton } from "./button";
import { useFieldStyles } from "./field";
import { Figure } from "./figure";
import { Icon } from "./icon";
import { HStack } from "./layout";
import { Tappable } from "./tappable";
import { usePalette } from "./theme";
import { RADIUS, SPACE } from "./tokens";

type Props = {
  label: string;
  placeholder?: string;
  /** The chosen day in words. */
  text: string | null;
  open: boolean;
  onPress(): void;
  onClear(): void;
};

/** A box for an optional day. Its owner shows a `Calendar` while it is open. */
export function DayInput({
  label,
  placeholder = label,
  text,
  open,
  onPress,
  onClear,
}: Props): ReactNode {
  const field = useFieldStyles();
  return (
    <HStack style={[field.box, styles.box, open && field.focused]}>
      <Tappable
        aria-label={text ? `${label}, ${text}` : label}
        aria-expanded={open}
        onPress={onPress}
        style={styles.opener}
      >
        <Icon name="calendar" size={16} tone="muted" />
        <Figure tone={text ? "text" : "muted"}>{text ?? placeholder}</Figure>
      </Tappable>
      {text && (
        <IconButton
          bare
          icon="x-circle"
          label={`Clear ${text}`}
          onPress={onClear}
        />
      )}
    </HStack>
  );
}

/** The platform's own picker, which starts on today if no day is chosen. */
export function Calendar({
  day,
  ...props
}: Omit<DayPickerProps, "day" | "accent"> & { day: Day | null }): ReactNode {
  const { DayPicker } = useServices();
  const today = useToday();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <DayPicker {...props} day={day ?? today} accent={usePalette().accent} />
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, columnGap: 0 },
  opener: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.field,
  },
});
