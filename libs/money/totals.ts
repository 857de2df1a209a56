import type { Expense } from "../records";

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
