import { dayOf } from "../days";
import { stampAfter } from "../instants";
import type { Expense, ExpenseFields } from "../records";
import type { Changes } from "../repository";
import { newHistory } from "./stamps";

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

/** An expense never changes its event, so that a co-organiser who lacks the other event sees a plain deletion. */
export function moveOf(from: Expense, to: Expense, now: Date): Changes {
  const deletion = deletionOf(from, now);
  return { ...deletion, put: { ...deletion.put, expenses: [to] } };
}

/** The same purchase today, paid and with no note. */
export function repeatOf(expense: Expense, id: string, now: Date): Expense {
  const { eventId, name, amountMinor, kind, categoryId } = expense;
  return {
    id,
    eventId,
    ...BLANK_EXPENSE,
    name,
    amountMinor,
    kind,
    categoryId,
    date: dayOf(now),
    ...newHistory(now),
  };
}

/** What a new expense starts from, short of its date. */
export const BLANK_EXPENSE: Omit<ExpenseFields, "date"> = {
  name: "",
  amountMinor: 0,
  kind: "expense",
  paidMinor: null,
  dueDate: null,
  categoryId: null,
  note: null,
};
