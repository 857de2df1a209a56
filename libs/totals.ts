import type { Money } from "./money";
import type { Expense } from "./records";

export function sumOf(items: readonly Pick<Expense, "amountMinor">[]): number {
  return items.reduce((sum, item) => sum + item.amountMinor, 0);
}

export function sumsBy<Key extends "eventId" | "categoryId">(
  key: Key,
  expenses: readonly Expense[],
): Map<Expense[Key], number> {
  const sums = new Map<Expense[Key], number>();
  for (const expense of expenses) {
    sums.set(expense[key], (sums.get(expense[key]) ?? 0) + expense.amountMinor);
  }
  return sums;
}

/** `part / whole * scale`, rounded half up. Floats would make 23 of 40 into 57%. */
export function proportion(part: number, whole: number, scale: number): number {
  return Number(
    (BigInt(part) * BigInt(2 * scale) + BigInt(whole)) / BigInt(2 * whole),
  );
}

export type Balance = {
  standing: "no-budget" | "within" | "over";
  /** Negative when more than the budget is spent. */
  remainingMinor: number;
  /** Null without a budget. */
  percentUsed: number | null;
  /** How much of a progress bar to fill, from 0 to 1. */
  fill: number;
};

export function balanceOf({
  budgetMinor,
  spentMinor,
}: {
  budgetMinor: number;
  spentMinor: number;
}): Balance {
  const remainingMinor = budgetMinor - spentMinor;
  if (budgetMinor === 0) {
    return {
      standing: "no-budget",
      remainingMinor,
      percentUsed: null,
      fill: 0,
    };
  }
  return {
    standing: remainingMinor < 0 ? "over" : "within",
    remainingMinor,
    percentUsed: proportion(spentMinor, budgetMinor, 100),
    fill: Math.min(1, spentMinor / budgetMinor),
  };
}

/** "$649.50", "Over by $20.00" or "No budget set". */
export function headline(
  { standing, remainingMinor }: Balance,
  money: Money,
): string {
  if (standing === "no-budget") return "No budget set";
  return standing === "over"
    ? `Over by ${money.format(-remainingMinor)}`
    : money.format(remainingMinor);
}

/** The headline where no "Remaining" label stands beside it. */
export function headlineInFull(balance: Balance, money: Money): string {
  return (
    headline(balance, money) +
    (balance.standing === "within" ? " remaining" : "")
  );
}

export function usedLabel({ percentUsed }: Balance): string | null {
  return percentUsed === null ? null : `${percentUsed}% used`;
}
