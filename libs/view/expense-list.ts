import { insertSorted } from "../collections";
import type { Expense } from "../records";
import { keyOf, removes, type Changes } from "../repository";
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

export type ListPatch = {
  list: EventExpenses;
  removed: Expense[];
  added: Expense[];
};

/** What a write does to one event's list, so that it need not be read or sorted again. */
export function listAfter(
  eventId: string,
  list: EventExpenses,
  changes: Changes,
  localeTag: string,
): ListPatch {
  const { remove = {}, put = {} } = changes;
  const { view, expenses }: EventExpenses = removes(changes, "events", eventId)
    ? { view: DEFAULT_VIEW, expenses: [] }
    : list;

  const written = put.expenses ?? [];
  const replaced = new Set([...(remove.expenses ?? []), ...written.map(keyOf)]);
  const removed = expenses.filter(({ id }) => replaced.has(id));
  const added = written.filter((expense) => expense.eventId === eventId);

  let next =
    removed.length > 0
      ? expenses.filter(({ id }) => !replaced.has(id))
      : expenses;
  if (remove.categories?.length) {
    const lost = new Set<string | null>(remove.categories);
    next = next.map((expense) =>
      lost.has(expense.categoryId) ? { ...expense, categoryId: null } : expense,
    );
  }
  if (added.length > 0) {
    next = insertSorted(next, added, comparatorFor(view, localeTag));
  }
  return {
    list: next === list.expenses ? list : { view, expenses: next },
    removed,
    added,
  };
}
