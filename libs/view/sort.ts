import * as z from "zod";
import { ascending } from "../collections";
import type { Expense } from "../records";

export const sortSchema = z.object({
  sortField: z.enum(["date", "name", "amount"]),
  sortDir: z.enum(["asc", "desc"]),
});

export type Sort = z.output<typeof sortSchema>;
export type Sorter = (
  expenses: readonly Expense[],
  sort: Sort,
) => readonly Expense[];
type Compare = (a: Expense, b: Expense) => number;

/** Past this many new rows, sorting afresh is quicker than inserting each. */
const MOST_INSERTIONS = 64;

function comparing(
  { sortField, sortDir }: Sort,
  names: Intl.Collator,
): Compare {
  const fields: Record<Sort["sortField"], Compare> = {
    date: (a, b) => ascending(a.date, b.date),
    name: (a, b) => names.compare(a.name, b.name),
    amount: (a, b) => a.amountMinor - b.amountMinor,
  };
  const byField = fields[sortField];
  const direction = sortDir === "asc" ? 1 : -1;
  return (a, b) =>
    direction * (byField(a, b) || ascending(a.createdAt, b.createdAt)) ||
    ascending(a.id, b.id);
}

function insertInOrder(
  sorted: Expense[],
  expense: Expense,
  compare: Compare,
): void {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(sorted[middle]!, expense) < 0) low = middle + 1;
    else high = middle;
  }
  sorted.splice(low, 0, expense);
}

/**
 * A sorter remembers each order that it has made, so that after a save it places
 * one row and does not compare thousands of names again.
 */
export function createSorter(localeTag: string): Sorter {
  const names = new Intl.Collator(localeTag, {
    numeric: true,
    sensitivity: "accent",
  });
  const orders = new Map<
    string,
    Record<"source" | "sorted", readonly Expense[]>
  >();

  function mend(
    order: readonly Expense[],
    expenses: readonly Expense[],
    compare: Compare,
  ): Expense[] | null {
    const unplaced = new Set(expenses);
    const sorted = order.filter((expense) => unplaced.delete(expense));
    if (unplaced.size > MOST_INSERTIONS) return null;
    for (const expense of unplaced) insertInOrder(sorted, expense, compare);
    return sorted;
  }

  return (expenses, sort) => {
    const key = `${sort.sortField} ${sort.sortDir}`;
    const compare = comparing(sort, names);
    const last = orders.get(key);
    if (last?.source === expenses) return last.sorted;

    const sorted =
      (last && mend(last.sorted, expenses, compare)) ??
      [...expenses].sort(compare);
    orders.set(key, { source: expenses, sorted });
    return sorted;
  };
}
