import type { Money } from "./money";
import { proportion } from "./totals";

export type Balance = {
  standing: "no-budget" | "within" | "over";
  /** Negative when more than the budget is spent. */
  remainingMinor: number;
  /** Null without a budget. */
  percentUsed: number | null;
  /** How much of a progress bar to fill, from 0 to 1. */
  fill: number;
  /** How much of that bar is paid. */
  paidFill: number;
};

export function balanceOf({
  budgetMinor,
  spentMinor,
  toPayMinor = 0,
}: {
  budgetMinor: number;
  spentMinor: number;
  toPayMinor?: number;
}): Balance {
  const remainingMinor = budgetMinor - spentMinor;
  if (budgetMinor === 0) {
    return {
      standing: "no-budget",
      remainingMinor,
      percentUsed: null,
      fill: 0,
      paidFill: 0,
    };
  }
  const fillOf = (minor: number): number =>
    Math.max(0, minor) / Math.max(budgetMinor, spentMinor);
  return {
    standing: remainingMinor < 0 ? "over" : "within",
    remainingMinor,
    percentUsed: proportion(Math.max(0, spentMinor), budgetMinor, 100),
    fill: fillOf(spentMinor),
    paidFill: fillOf(spentMinor - toPayMinor),
  };
}

/** What stands over an event's main figure. */
export const HEADLINE_LABELS: Record<Balance["standing"], string> = {
  within: "Remaining",
  over: "Balance",
  "no-budget": "Total spent",
};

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

/** What is left of a part of the budget, in words. The lead is the part to stress. */
export type Leftover = { over: boolean; lead: string; rest: string };
