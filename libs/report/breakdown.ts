import type { CategoryLabel, LabelOf } from "../categories/categories";
import { ascending } from "../collections";
import { proportion, sumOf, sumsBy } from "../money/totals";
import type { Expense } from "../records";

export type Slice = {
  category: CategoryLabel;
  amountMinor: number;
  /** The percentage of the total spent, to one decimal. */
  share: number;
};

/** Spending by category, the largest first. */
export function slicesOf(
  expenses: readonly Expense[],
  labelOf: LabelOf,
): Slice[] {
  const total = sumOf(expenses);
  return [...sumsBy("categoryId", expenses)]
    .map(([categoryId, amountMinor]) => ({
      category: labelOf(categoryId),
      amountMinor,
      share: proportion(amountMinor, total, 1000) / 10,
    }))
    .sort(
      (a, b) =>
        b.amountMinor - a.amountMinor ||
        ascending(a.category.name, b.category.name),
    );
}
