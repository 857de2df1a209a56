import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { DayFields } from "@/components/fields/day-fields";
import { DeleteRow } from "@/components/fields/delete-row";
import { enterMovesOn, TextField } from "@/components/fields/field";
import { FormScreen } from "@/components/screen/form-screen";
import { useServices } from "@/hooks/app/use-services";
import { useDefaultSymbol, useMoney } from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { edited, newHistory } from "@/libs/changes/stamps";
import {
  eventFormSchema,
  eventInput,
  type EventInput,
} from "@/libs/forms/event";
import { createMoney } from "@/libs/money/money";
import type { BudgetEvent, EventFields } from "@/libs/records";
import type { EventSummary } from "@/libs/repository";
import { routes } from "@/libs/routes";
import { counted } from "@/libs/text/words";
import { BudgetFields } from "./budget-fields";
import { TypeTiles } from "./type-tiles";
import { useDeleteEvent } from "./use-delete-event";

export function EventForm({ event }: { event?: EventSummary }): ReactNode {
  const { clock, newId, commit, locale } = useServices();
  const defaultSymbol = useDefaultSymbol();
  const money = useMoney(event?.currencySymbol ?? defaultSymbol);
  const deleteEvent = useDeleteEvent();
  const [id] = useState(() => event?.id ?? newId());
  const form = useForm({
    title: event ? "Edit event" : "New event",
    href: routes.eventForm(event?.id),
    needs: { events: event?.id },
    subject: ({ name }) => name,
    schema: ({ currencySymbol }: EventInput) =>
      eventFormSchema(createMoney(locale, currencySymbol)),
    initial: eventInput(event, money),
  });
  const { type } = form.values;

  const save = (fields: EventFields): Promise<void> =>
    commit({
      put: {
        events: [
          event
            ? edited<BudgetEvent>(event, fields, clock.now())
            : { id, ...fields, ...newHistory(clock.now()) },
        ],
      },
    });

  return (
    <FormScreen form={form} onSubmit={() => form.submitAndLeave(save)}>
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
      <BudgetFields form={form} />
      <DayFields
        days={[
          { label: "Date", ...form.dayField("date") },
          { label: "Last day", ...form.dayField("lastDay") },
        ]}
      />
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        {...form.field("note")}
      />
      {event && (
        <DeleteRow
          label="Delete event"
          name={event.name}
          consequence={
            event.expenseCount > 0
              ? `Its ${counted(event.expenseCount, "expense")} will also be removed.`
              : "It has no expenses."
          }
          onDelete={() =>
            form.leaveAfter(
              () => deleteEvent(event),
              () => router.dismissTo(routes.events),
            )
          }
        />
      )}
    </FormScreen>
  );
}
