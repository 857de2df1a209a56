import type { Expense } from "../records";
import type { Changes } from "../repository";

/** What a write leaves of one event's expenses, so that a loaded list need not be read again. */
export function eventExpensesAfter(
  eventId: string,
  expenses: readonly Expense[],
  { clear, remove = {}, put = {} }: Changes,
): Expense[] {
  const written = put.expenses ?? [];
  const replaced = new Set([
    ...(remove.expenses ?? []),
    ...written.map(({ id }) => id),
  ]);
  const emptied = clear || remove.events?.includes(eventId);

  return (emptied ? [] : expenses)
    .filter(({ id }) => !replaced.has(id))
    .map((expense) =>
      remove.categories?.includes(expense.categoryId ?? "")
        ? { ...expense, categoryId: null }
        : expense,
    )
    .concat(written.filter((expense) => expense.eventId === eventId));
}
