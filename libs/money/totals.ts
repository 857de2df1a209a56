import { sumBy } from "../collections";
import type { Day } from "../days";
import type { Expense } from "../records";

/** What the totals need to know of an expense. */
export type Charge = Pick<
  Expense,
  "kind" | "amountMinor" | "paidMinor" | "date" | "dueDate"
>;

/** What an expense adds to the total spent, paid or not. A refund takes away. */
export function netOf({ kind, amountMinor }: Charge): number {
  return kind === "refund" ? -amountMinor : amountMinor;
}

export function owedOn({
  kind,
  amountMinor,
  paidMinor,
}: Omit<Charge, "date">): number {
  return kind === "refund" || paidMinor === null
    ? 0
    : Math.max(0, amountMinor - paidMinor);
}

export function isOverdue(dueDate: Day | null, today: Day): boolean {
  return dueDate !== null && dueDate < today;
}

export function sumOf(expenses: readonly Charge[]): number {
  return sumBy(expenses, netOf);
}

export function sumsBy<Key extends "eventId" | "categoryId" | "date">(
  key: Key,
  expenses: readonly Expense[],
): Map<Expense[Key], number> {
  const sums = new Map<Expense[Key], number>();
  for (const expense of expenses) {
    sums.set(expense[key], (sums.get(expense[key]) ?? 0) + netOf(expense));
  }
  return sums;
}

/** `part / whole * scale`, rounded half up. Floats would make 23 of 40 into 57%. */
export function proportion(part: number, whole: number, scale: number): number {
  return Number(
    (BigInt(part) * BigInt(2 * scale) + BigInt(whole)) / BigInt(2 * whole),
  );
}
