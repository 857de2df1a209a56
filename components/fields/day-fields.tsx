import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/ui/button";
import { FittedText } from "@/components/ui/fitted-text";
import { Icon } from "@/components/ui/icon";
import { HStack, VStack } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { RADIUS, SPACE } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
import type { DayBinding } from "@/hooks/forms/use-fields";
import { spoken } from "@/libs/text/words";
import { Field, useFieldStyles } from "./field";
import { FieldRow, inFieldRow } from "./field-row";
import { useCalendar } from "./use-calendar";

type OptionalDay = DayBinding & { label: string };

function DayBox({
  label,
  day,
  error,
  onChange,
  open,
  onPress,
}: OptionalDay & { open: boolean; onPress(): void }): ReactNode {
  const { dayNames } = useServices();
  const field = useFieldStyles();
  const text = day && dayNames.plain(day);

  return (
    <Field label={label} error={error} style={inFieldRow()}>
      <HStack
        style={[
          field.box,
          styles.box,
          open && field.focused,
          error !== undefined && field.invalid,
        ]}
      >
        <Tappable
          aria-label={spoken(label, text)}
          aria-expanded={open}
          onPress={onPress}
          style={styles.opener}
        >
          <Icon name="calendar" size={16} tone="muted" />
          <FittedText tone={text ? "text" : "muted"}>
            {text ?? "Optional"}
          </FittedText>
        </Tappable>
        {text && (
          <IconButton
            bare
            icon="circle-x"
            label={`Clear ${text}`}
            onPress={() => onChange(null)}
          />
        )}
      </HStack>
    </Field>
  );
}

/** A row of boxes for optional days, after any other fields, with their calendar underneath. */
export function DayFields({
  days,
  children,
}: {
  days: OptionalDay[];
  children?: ReactNode;
}): ReactNode {
  const calendar = useCalendar(days, days[0]?.day);
  return (
    <VStack>
      <FieldRow>
        {children}
        {days.map((choice) => (
          <DayBox
            key={choice.label}
            {...choice}
            open={calendar.openFor === choice.label}
            onPress={() => calendar.toggle(choice.label)}
          />
        ))}
      </FieldRow>
      {calendar.picker}
    </VStack>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, columnGap: 0 },
  opener: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.field,
  },
});
