import * as z from "zod";
import type { Budgets } from "../categories/budgets";
import type { Money } from "../money/money";
import type { Category } from "../records";
import { newCategorySchema } from "./category";
import { asTyped, typedAmount } from "./typed";

/** A typed amount under each category's id. */
export type BudgetsInput = Record<string, string | null> & {
  newCategory: string | null;
};
export type BudgetsFields = Record<string, number | string | null> & {
  newCategory: string | null;
};

export function budgetsFormSchema(
  money: Money,
  categories: readonly Category[],
): z.ZodType<BudgetsFields, BudgetsInput> {
  const amount = typedAmount(money).transform((minor) => minor ?? 0);
  return z.object({
    ...Object.fromEntries(categories.map(({ id }) => [id, amount])),
    newCategory: newCategorySchema,
  });
}

export function budgetsInput(
  budgets: Budgets,
  categories: readonly Category[],
  money: Money,
): BudgetsInput {
  return {
    ...Object.fromEntries(
      categories.map(({ id }) => [id, asTyped(budgets.get(id), money)]),
    ),
    newCategory: null,
  };
}
