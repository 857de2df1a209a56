import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { AmountInput } from "@/components/ui/amount-input";
import { Calendar, DayInput } from "@/components/ui/day-input";
import { DeleteButton } from "@/components/ui/delete-button";
import { enterMovesOn, Field, TextField } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/form-screen";
import { useServices } from "@/hooks/app/use-services";
import { useCommit } from "@/hooks/data/use-commit";
import { useMoney } from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { stampsFor } from "@/libs/changes/stamps";
import {
  eventFormSchema,
  eventInput,
  type EventFields,
} from "@/libs/forms/event";
import type { EventSummary } from "@/libs/repository";
import { routes } from "@/libs/routes";
import { counted } from "@/libs/text/words";
import { TypeTiles } from "./type-tiles";

export function EventForm({ event }: { event?: EventSummary }): ReactNode {
  const { clock, newId, dayNames } = useServices();
  const money = useMoney();
  const commit = useCommit();
  const [id] = useState(() => event?.id ?? newId());
  const [picking, setPicking] = useState(false);
  const form = useForm({
    title: event ? "Edit event" : "New event",
    href: routes.eventForm(event?.id),
    schema: eventFormSchema(money),
    initial: () => eventInput(event, money),
  });
  const { type, date } = form.values;

  async function save(fields: EventFields): Promise<void> {
    if (form.dirty) {
      await commit({
        put: { events: [{ id, ...fields, ...stampsFor(event, clock.now()) }] },
      });
    }
  }

  function remove(): void {
    form.leaveAfter(
      () => commit({ remove: { events: [id] } }),
      () => router.dismissTo(routes.events),
    );
  }

  const footer = event && (
    <DeleteButton
      label="Delete event"
      name={event.name}
      consequence={`${event.expenseCount > 0 ? `Its ${counted(event.expenseCount, "expense")} will also be removed.` : "It has no expenses."} This cannot be undone.`}
      onDelete={remove}
    />
  );

  return (
    <FormScreen form={form} onSave={save} footer={footer}>
      <TextField
        label="Name"
        placeholder="What are you planning?"
        autoFocus={!event}
        {...form.field("name")}
        {...enterMovesOn(() => form.focus("budgetMinor"))}
      />
      <TypeTiles
        value={type}
        onChange={(chosen) => form.set({ type: chosen })}
      />
      <Field label="Budget" error={form.errorOf("budgetMinor")}>
        <AmountInput
          label="Budget"
          placeholder={money.formatBare(0)}
          enterKeyHint="done"
          {...form.field("budgetMinor")}
        />
      </Field>
      <Field label="Date" error={form.errorOf("date")}>
        <DayInput
          label="Date"
          placeholder="Optional"
          text={date && dayNames.withWeekday(date)}
          open={picking}
          onPress={() => setPicking(!picking)}
          onClear={() => form.set({ date: null })}
        />
        {picking && (
          <Calendar
            label="Date"
            day={date}
            onPick={(day) => form.set({ date: day })}
            onClose={() => setPicking(false)}
          />
        )}
      </Field>
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        {...form.field("note")}
      />
    </FormScreen>
  );
}
