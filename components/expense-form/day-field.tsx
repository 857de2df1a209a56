import type { ReactNode } from "react";
import { Field } from "@/components/fields/field";
import { useCalendar } from "@/components/fields/use-calendar";
import { Chip } from "@/components/ui/chip";
import { HStack } from "@/components/ui/layout";
import { useServices } from "@/hooks/app/use-services";
import { shiftDay, type Day } from "@/libs/days";
import { spoken } from "@/libs/text/words";

type Props = {
  value: Day;
  today: Day;
  error?: string;
  onChange(day: Day): void;
};

export function DayField({ value, today, error, onChange }: Props): ReactNode {
  const { dayNames } = useServices();
  const calendar = useCalendar([{ label: "Date", day: value, onChange }]);
  const recent = [today, shiftDay(today, -1)];
  const picked = recent.includes(value) ? null : dayNames.plain(value);

  function choose(day: Day): void {
    calendar.close();
    onChange(day);
  }

  return (
    <Field label="Date" error={error}>
      <HStack wrap role="group" aria-label="Date">
        {recent.map((day) => (
          <Chip
            key={day}
            role="radio"
            label={dayNames.brief(day, today)}
            chosen={day === value}
            onPress={() => choose(day)}
          />
        ))}
        <Chip
          icon="calendar"
          label={picked ?? "Pick a date"}
          aria-label={spoken("Pick a date", picked)}
          aria-expanded={calendar.openFor !== null}
          chosen={picked !== null}
          onPress={() => calendar.toggle("Date")}
        />
      </HStack>
      {calendar.picker}
    </Field>
  );
}
