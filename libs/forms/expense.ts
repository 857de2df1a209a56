import * as z from "zod";
import type { Money } from "../money/money";
import {
  categorySchema,
  expenseSchema,
  noteSchema,
  type Expense,
} from "../records";
import { asTyped, typedAmount, type Typed } from "./typed";

export type ExpenseFields = Omit<
  Expense,
  "eventId" | "createdAt" | "updatedAt"
> & {
  /** The name under "New category". Null while that field is closed. */
  newCategory: string | null;
};
export type ExpenseInput = Typed<ExpenseFields, "amountMinor" | "note">;

const NOT_ABOVE_ZERO = "Enter an amount above zero";

export function expenseFormSchema(
  money: Money,
): z.ZodType<ExpenseFields, ExpenseInput> {
  const { id, name, categoryId, date } = expenseSchema.shape;
  return z.object({
    id,
    name,
    amountMinor: typedAmount(money, NOT_ABOVE_ZERO).pipe(
      z.number("Enter an amount").positive(NOT_ABOVE_ZERO),
    ),
    categoryId: categoryId.unwrap(),
    newCategory: z
      .string()
      .nullable()
      .transform((typed) => typed?.trim() || null)
      .pipe(categorySchema.shape.name.nullable()),
    date,
    note: noteSchema,
  });
}

export function expenseInput(
  start: Pick<Expense, "id" | "date"> & Partial<Expense>,
  money: Money,
): ExpenseInput {
  const { id, date, name = "", amountMinor, categoryId = null, note } = start;
  return {
    id,
    name,
    amountMinor: asTyped(amountMinor, money),
    categoryId,
    newCategory: null,
    date,
    note: note ?? "",
  };
}
