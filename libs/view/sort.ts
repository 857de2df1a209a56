import * as z from "zod";
import { ascending } from "../collections";
import { netOf } from "../money/totals";
import type { Expense } from "../records";

export const sortSchema = z.object({
  sortField: z.enum(["date", "name", "amount"]),
  sortDir: z.enum(["asc", "desc"]),
});

export type Sort = z.output<typeof sortSchema>;
type Comparator = (a: Expense, b: Expense) => number;

// A collator is slow to build on a phone.
const collators: Record<string, Intl.Collator> = {};

function byName(localeTag: string): Comparator {
  const collator = (collators[localeTag] ??= new Intl.Collator(localeTag, {
    numeric: true,
    sensitivity: "accent",
  }));
  return (a, b) => collator.compare(a.name, b.name);
}

const FIELDS: Record<Sort["sortField"], (localeTag: string) => Comparator> = {
  date: () => (a, b) => ascending(a.date, b.date),
  name: byName,
  amount: () => (a, b) => netOf(a) - netOf(b),
};

export function comparatorFor(
  { sortField, sortDir }: Sort,
  localeTag: string,
): Comparator {
  const byField = FIELDS[sortField](localeTag);
  const direction = sortDir === "asc" ? 1 : -1;
  return (a, b) =>
    direction * (byField(a, b) || ascending(a.createdAt, b.createdAt)) ||
    ascending(a.id, b.id);
}

export function sortExpenses(
  expenses: readonly Expense[],
  sort: Sort,
  localeTag: string,
): Expense[] {
  return [...expenses].sort(comparatorFor(sort, localeTag));
}
