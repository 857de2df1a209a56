import { stampAfter } from "../instants";
import type { Expense } from "../records";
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
