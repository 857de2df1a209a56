import { stampAfter } from "../instants";
import type { Leftover } from "../money/balance";
import type { Money } from "../money/money";
import type { CategoryBudget } from "../records";

/** One event's amounts, by category id. */
export type Budgets = ReadonlyMap<string | null, number>;

/** Leaves out those that were cleared. */
export function budgetsIn(
  eventId: string,
  all: readonly CategoryBudget[],
): Budgets {
  return new Map(
    all
      .filter((budget) => budget.eventId === eventId && budget.amountMinor > 0)
      .map(({ categoryId, amountMinor }) => [categoryId, amountMinor]),
  );
}

/** The records that set these amounts. One that does not change keeps its stamp. */
export function changedBudgets(
  eventId: string,
  amounts: Record<string, number>,
  all: readonly CategoryBudget[],
  now: Date,
): CategoryBudget[] {
  const own = all.filter((budget) => budget.eventId === eventId);
  return Object.entries(amounts).flatMap(([categoryId, amountMinor]) => {
    const last = own.find((budget) => budget.categoryId === categoryId);
    if (amountMinor === (last?.amountMinor ?? 0)) return [];
    const updatedAt = last
      ? stampAfter(last.updatedAt, now)
      : now.toISOString();
    return { eventId, categoryId, amountMinor, updatedAt };
  });
}

/** "$500.00 left" and " of $9,000.00", or "$745.50 over" and " its $8,000.00". */
export function leftOfBudget(
  budgetMinor: number,
  spentMinor: number,
  money: Money,
): Leftover {
  const over = spentMinor > budgetMinor;
  return {
    over,
    lead: `${money.format(Math.abs(budgetMinor - spentMinor))} ${over ? "over" : "left"}`,
    rest: ` ${over ? "its" : "of"} ${money.format(budgetMinor)}`,
  };
}
