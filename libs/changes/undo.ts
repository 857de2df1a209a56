import { labelsFrom } from "../categories/categories";
import { changedEntries } from "../collections";
import type { Category, Expense, Records } from "../records";
import { keyOf, RECORD_KINDS, type Changes } from "../repository";
import { edited } from "./stamps";

/** Writes deleted records back as they were, less what belonged to a category that has gone since. */
export function restoring(
  { events, expenses = [], deletions, categoryBudgets = [] }: Partial<Records>,
  categories: readonly Category[],
): Changes {
  const labelOf = labelsFrom(categories);
  return {
    remove: { deletions: expenses.map(keyOf) },
    put: {
      events,
      deletions,
      expenses: expenses.map((expense) => ({
        ...expense,
        categoryId: labelOf(expense.categoryId).id,
      })),
      categoryBudgets: categoryBudgets.filter(
        ({ categoryId }) => labelOf(categoryId).id !== null,
      ),
    },
  };
}

/** The write that takes back an import, given the records that it was made to. */
export function reverting(
  { clear, remove = {}, put = {} }: Changes,
  before: Partial<Records>,
): Changes {
  if (clear) return { clear, put: before };

  const reverse = { remove: {}, put: {} };
  for (const kind of RECORD_KINDS) {
    const added = new Set(put[kind]?.map(keyOf));
    const removed = new Set(remove[kind]);
    const replaced = before[kind]?.filter(
      (record) => added.delete(keyOf(record)) || removed.has(keyOf(record)),
    );
    Object.assign(reverse.put, { [kind]: replaced });
    Object.assign(reverse.remove, { [kind]: [...added] });
  }
  return reverse;
}

/** Takes back an edit, stamps and all. If the expense has been edited again since, that edit stays. */
export function unediting(
  before: Expense,
  after: Expense,
  current: Expense,
  now: Date,
): Changes {
  const fields = changedEntries(after, before);
  const expense =
    current.updatedAt === after.updatedAt
      ? { ...current, ...fields }
      : edited(current, fields, now);
  return { put: { expenses: [expense] } };
}
