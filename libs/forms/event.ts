import * as z from "zod";
import type { Money } from "../money/money";
import { eventSchema, noteSchema, type BudgetEvent } from "../records";
import { asTyped, typedAmount, typedName, type Typed } from "./typed";

export type EventFields = Pick<
  BudgetEvent,
  "name" | "type" | "budgetMinor" | "date" | "note"
>;
type EventInput = Typed<EventFields, "budgetMinor" | "note">;

export function eventFormSchema(
  money: Money,
): z.ZodType<EventFields, EventInput> {
  const { name, type, date } = eventSchema.shape;
  return z.object({
    name: typedName(name),
    type,
    budgetMinor: typedAmount(money).transform((minor) => minor ?? 0),
    date: date.unwrap(),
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
    date: event?.date ?? null,
    note: event?.note ?? "",
  };
}
