import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { usePalette } from "@/components/ui/theme";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import type { Day } from "@/libs/days";
import { Revealed } from "./revealed";

export type DayChoice = {
  label: string;
  day: Day | null;
  onChange(day: Day): void;
};

type Calendar = {
  /** The label of the choice that it is open for. */
  openFor: string | null;
  toggle(label: string): void;
  close(): void;
  /** The platform's own picker, to be placed under the fields. */
  picker: ReactNode;
};

/** One calendar for a few days in a form. It starts on `usualDay`, or today, if no day is chosen. */
export function useCalendar(
  choices: DayChoice[],
  usualDay?: Day | null,
): Calendar {
  const { DayPicker } = useServices();
  const { accent } = usePalette();
  const today = useToday();
  const [openFor, setOpenFor] = useState<string | null>(null);
  const open = choices.find(({ label }) => label === openFor);
  const close = (): void => setOpenFor(null);

  return {
    openFor,
    close,
    toggle(label) {
      Keyboard.dismiss();
      setOpenFor(label === openFor ? null : label);
    },
    picker: open && (
      <Revealed key={open.label}>
        <DayPicker
          label={open.label}
          day={open.day ?? usualDay ?? today}
          accent={accent}
          onPick={open.onChange}
          onClose={close}
        />
      </Revealed>
    ),
  };
}
