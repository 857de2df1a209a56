import type { CategoryLabel, LabelOf } from "../categories/categories";
import { ascending, sumBy } from "../collections";
import { proportion, sumsBy } from "../money/totals";
import type { Expense } from "../records";

export type Slice = {
  category: CategoryLabel;
  amountMinor: number;
  /** A percentage, to one decimal, of the categories that net above zero. The others have none. */
  share: number | null;
};

/** Spending by category, the largest first. */
export function slicesOf(
  expenses: readonly Expense[],
  labelOf: LabelOf,
): Slice[] {
  const sums = [...sumsBy("categoryId", expenses)];
  const total = sumBy(sums, ([, amountMinor]) => Math.max(0, amountMinor));
  return sums
    .map(([categoryId, amountMinor]) => ({
      category: labelOf(categoryId),
      amountMinor,
      share: amountMinor > 0 ? proportion(amountMinor, total, 1000) / 10 : null,
    }))
    .sort(
      (a, b) =>
        b.amountMinor - a.amountMinor ||
        ascending(a.category.name, b.category.name),
    );
}
