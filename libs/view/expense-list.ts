import { insertSorted } from "../collections";
import type { Expense } from "../records";
import { removes, type Changes } from "../repository";
import { comparatorFor, sortExpenses } from "./sort";
import { DEFAULT_VIEW, type ViewPrefs } from "./view-prefs";

/** An event's sort and filter, with all of its expenses in the order of that sort. */
export type EventExpenses = { view: ViewPrefs; expenses: readonly Expense[] };

export function withView(
  { view, expenses }: EventExpenses,
  change: Partial<ViewPrefs>,
  localeTag: string,
): EventExpenses {
  const next = { ...view, ...change };
  const sameOrder =
    next.sortField === view.sortField && next.sortDir === view.sortDir;
  return {
    view: next,
    expenses: sameOrder ? expenses : sortExpenses(expenses, next, localeTag),
  };
}

/** What a write leaves of one event's list, so that it need not be read or sorted again. */
export function listAfter(
  eventId: string,
  list: EventExpenses,
  changes: Changes,
  localeTag: string,
): EventExpenses {
  const { remove = {}, put = {} } = changes;
  const { view, expenses }: EventExpenses = removes(changes, "events", eventId)
    ? { view: DEFAULT_VIEW, expenses: [] }
    : list;

  const written = put.expenses ?? [];
  const replaced = new Set([
    ...(remove.expenses ?? []),
    ...written.map(({ id }) => id),
  ]);
  const lostCategories = new Set<string | null>(remove.categories);
  const kept = expenses
    .filter(({ id }) => !replaced.has(id))
    .map((expense) =>
      lostCategories.has(expense.categoryId)
        ? { ...expense, categoryId: null }
        : expense,
    );
  const added = written.filter((expense) => expense.eventId === eventId);

  return {
    view,
    expenses: insertSorted(kept, added, comparatorFor(view, localeTag)),
  };
}
