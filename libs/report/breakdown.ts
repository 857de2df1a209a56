import type { Budgets } from "../categories/budgets";
import type { CategoryLabel, LabelOf } from "../categories/categories";
import { ascending, sumBy } from "../collections";
import { proportion, sumsBy } from "../money/totals";
import type { Expense } from "../records";

export type Slice = {
  category: CategoryLabel;
  amountMinor: number;
  /** 0 if it has none. */
  budgetMinor: number;
  /** The budget less the amount. */
  differenceMinor: number;
  /** A percentage, to one decimal, of the categories that net above zero. The others have none. */
  share: number | null;
};

/** Spending by category, the largest first. A category with a budget is listed even with no spending. */
export function slicesOf(
  expenses: readonly Expense[],
  labelOf: LabelOf,
  budgets: Budgets = new Map(),
): Slice[] {
  const unspent = [...budgets.keys()].map((id) => [id, 0] as const);
  const sums = [...new Map([...unspent, ...sumsBy("categoryId", expenses)])];
  const total = sumBy(sums, ([, amountMinor]) => Math.max(0, amountMinor));
  return sums
    .map(([categoryId, amountMinor]) => ({
      category: labelOf(categoryId),
      amountMinor,
      budgetMinor: budgets.get(categoryId) ?? 0,
      differenceMinor: (budgets.get(categoryId) ?? 0) - amountMinor,
      share: amountMinor > 0 ? proportion(amountMinor, total, 1000) / 10 : null,
    }))
    .sort(
      (a, b) =>
        b.amountMinor - a.amountMinor ||
        ascending(a.category.name, b.category.name),
    );
}
