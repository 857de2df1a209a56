import * as z from "zod";
import { daysBetween, type Day } from "../days";
import { spanOf } from "../events/schedule";
import { MAX_EVENT_DAYS } from "../limits";
import type { Money } from "../money/money";
import { eventSchema, type BudgetEvent, type EventFields } from "../records";
import { daySchema, noteSchema } from "../values";
import { asTyped, typedAmount, typedName, type Typed } from "./typed";

export type EventInput = Typed<
  Omit<EventFields, "days">,
  "budgetMinor" | "note"
> & {
  lastDay: Day | null;
};

function lastDayError(date: Day | null, days: number): string | null {
  if (date === null) return "Choose the first day too";
  if (days < 1) return "The last day is before the first";
  return days > MAX_EVENT_DAYS
    ? `An event can last up to ${MAX_EVENT_DAYS} days`
    : null;
}

export function eventFormSchema(
  money: Money,
): z.ZodType<EventFields, EventInput> {
  const { name, type, currencySymbol } = eventSchema.shape;
  return z
    .object({
      name: typedName(name),
      type,
      budgetMinor: typedAmount(money).transform((minor) => minor ?? 0),
      currencySymbol,
      date: daySchema.nullable(),
      lastDay: daySchema.nullable(),
      note: noteSchema,
    })
    .transform(({ lastDay, ...fields }, context) => {
      const days =
        fields.date && lastDay ? daysBetween(fields.date, lastDay) + 1 : 1;
      const message = lastDay && lastDayError(fields.date, days);
      if (message) {
        context.addIssue({ code: "custom", path: ["lastDay"], message });
      }
      return { ...fields, days: days > 1 ? days : null };
    });
}

export function eventInput(
  event: BudgetEvent | undefined,
  money: Money,
): EventInput {
  return {
    name: event?.name ?? "",
    type: event?.type ?? "other",
    budgetMinor: asTyped(event?.budgetMinor || null, money),
    currencySymbol: money.symbol,
    date: event?.date ?? null,
    lastDay: (event && spanOf(event)?.last) ?? null,
    note: event?.note ?? "",
  };
}
