import * as z from "zod";
import type { Money } from "../money/money";
import { eventSchema, type BudgetEvent, type EventFields } from "../records";
import { noteSchema } from "../values";
import { asTyped, typedAmount, typedName, type Typed } from "./typed";

type EventInput = Typed<EventFields, "budgetMinor" | "note">;

export function eventFormSchema(
  money: Money,
): z.ZodType<EventFields, EventInput> {
  const { name, type, currencySymbol, date, days } = eventSchema.shape;
  return z.object({
    name: typedName(name),
    type,
    budgetMinor: typedAmount(money).transform((minor) => minor ?? 0),
    currencySymbol,
    date: date.unwrap(),
    days: days.unwrap(),
    note: noteSchema,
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
    days: event?.days ?? null,
    note: event?.note ?? "",
  };
}
