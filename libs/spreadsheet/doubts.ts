import { commonest, groupBy } from "../collections";
import { netOf, sumOf, type Charge } from "../money/totals";
import type { Expense } from "../records";
import { foldForSearch } from "../text/fold";
import type { ColumnChoice } from "./columns";
import type { ReadRow, SheetExpense } from "./read-rows";

const TOTAL =
  "(?:grand |sub-? ?|running |zwischen|gesamt|sous-)?(?:totals?|totale|totaal|summe|sum|gesamt|итого|合計)";
const ONLY_TOTAL = new RegExp(`^${TOTAL}\\s?:?$`, "i");
const STARTS_OR_ENDS_WITH_TOTAL = new RegExp(`^${TOTAL} | ${TOTAL}:?$`, "i");

export const LOOKS_LIKE_TOTAL = "Looks like a total";

/** A row with its own date needs more than a word to be a total: a bank's file may name the shop "Total Energies". */
export function isNamedAsTotal(
  { name, cells }: ReadRow,
  columns: ColumnChoice,
): boolean {
  const dateCell = cells[columns.date ?? -1] ?? "";
  return (
    ONLY_TOTAL.test(name) ||
    ONLY_TOTAL.test(dateCell) ||
    (!dateCell && STARTS_OR_ENDS_WITH_TOTAL.test(name))
  );
}

/** The last of several rows, if it is the sum of the others. */
export function closingSum(rows: ReadRow[]): ReadRow | undefined {
  const expenses = rows.flatMap(({ expense }) => expense ?? []);
  const last = expenses.pop();
  const isSum = last && expenses.length > 1 && netOf(last) === sumOf(expenses);
  return isSum ? rows.find(({ expense }) => expense === last) : undefined;
}

function likeness(expense: Charge & { name: string }): string {
  return `${netOf(expense)} ${foldForSearch(expense.name).replace(/\s+/g, " ").toUpperCase()}`;
}

/** Returns a test for rows that the event has. Each of its expenses answers for one row only. */
export function repeatFinder(
  expenses: readonly Expense[],
): (expense: SheetExpense, dated: boolean) => boolean {
  const unmatched = groupBy(expenses, likeness);
  return (expense, dated) => {
    const alike =
      (expenses.length > 0 && unmatched.get(likeness(expense))) || [];
    const index = alike.findIndex(
      ({ date }) => !dated || date === expense.date,
    );
    if (index >= 0) alike.splice(index, 1);
    return index >= 0;
  };
}

/** The event's own if the sheet has it, and otherwise the sheet's commonest. */
export function usualCurrency(
  rows: ReadRow[],
  symbol: string,
): string | undefined {
  const currencies = rows.map(({ currency }) => currency).filter(Boolean);
  return currencies.includes(symbol) ? symbol : commonest(currencies);
}
