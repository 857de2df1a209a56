import * as z from "zod";
import type { Money } from "../money/money";
import { expenseSchema, type Expense, type ExpenseFields } from "../records";
import { noteSchema } from "../values";
import { categoryNameSchema } from "./category";
import { asTyped, typedAmount, typedName, type Typed } from "./typed";

export type ExpenseFormFields = Omit<
  ExpenseFields,
  "kind" | "paidMinor" | "dueDate"
> & {
  /** The name under "New category". Null while that field is closed. */
  newCategory: string | null;
};
export type ExpenseInput = Typed<ExpenseFormFields, "amountMinor" | "note">;

const NOT_ABOVE_ZERO = "Enter an amount above zero";

export function expenseFormSchema(
  money: Money,
): z.ZodType<ExpenseFormFields, ExpenseInput> {
  const { name, categoryId, date } = expenseSchema.shape;
  return z.object({
    name: typedName(name),
    amountMinor: typedAmount(money, NOT_ABOVE_ZERO).pipe(
      z.number("Enter an amount").positive(NOT_ABOVE_ZERO),
    ),
    categoryId: categoryId.unwrap(),
    newCategory: z
      .string()
      .nullable()
      .transform((typed) => typed?.trim() || null)
      .pipe(categoryNameSchema.nullable()),
    date,
    note: noteSchema,
  });
}

export function expenseInput(
  start: Pick<Expense, "date"> & Partial<Expense>,
  money: Money,
): ExpenseInput {
  const { date, name = "", amountMinor, categoryId = null, note } = start;
  return {
    name,
    amountMinor: asTyped(amountMinor, money),
    categoryId,
    newCategory: null,
    date,
    note: note ?? "",
  };
}
