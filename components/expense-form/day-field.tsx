import { useState, type ReactNode } from "react";
import { Chip } from "@/components/ui/chip";
import { Calendar } from "@/components/ui/day-input";
import { Field } from "@/components/ui/field";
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
  const [picking, setPicking] = useState(false);
  const recent = [today, shiftDay(today, -1)];
  const picked = recent.includes(value) ? null : dayNames.plain(value);

  function choose(day: Day): void {
    setPicking(false);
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
          aria-expanded={picking}
          chosen={picked !== null}
          onPress={() => setPicking(!picking)}
        />
      </HStack>
      {picking && (
        <Calendar
          label="Date"
          day={value}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
