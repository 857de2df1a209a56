import { labelsFrom } from "../categories";
import { stampAfter } from "../instants";
import type { Category, Expense } from "../records";
import type { Changes } from "../repository";

export function deletionOf(
  { id, eventId, updatedAt }: Expense,
  now: Date,
): Changes {
  return {
    remove: { expenses: [id] },
    put: {
      deletions: [{ id, eventId, deletedAt: stampAfter(updatedAt, now) }],
    },
  };
}

/** Writes a deleted expense back as it was, less a category that has gone since. */
export function undoingOf(
  expense: Expense,
  categories: readonly Category[],
): Changes {
  const categoryId = labelsFrom(categories)(expense.categoryId).id;
  return {
    remove: { deletions: [expense.id] },
    put: { expenses: [{ ...expense, categoryId }] },
  };
}
