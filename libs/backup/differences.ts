import { changedFields } from "../changes/stamps";
import { byId } from "../collections";
import type {
  BudgetEvent,
  CategoryBudget,
  EventFields,
  Expense,
  Records,
} from "../records";
import { keyOf } from "../repository";
import type { Disputed, Merge } from "./merge";

/** One line of a merge's preview. */
export type Difference =
  | {
      type: "event";
      field: keyof EventFields;
      before: BudgetEvent;
      after: BudgetEvent;
    }
  | { type: "budget"; beforeMinor: number; budget: CategoryBudget }
  | { type: "changed"; before: Expense; expense: Expense }
  | ({ type: "disputed" } & Disputed)
  | { type: "restored" | "added"; expense: Expense };

/** What a merge's write changes for people to see, by event, and in the order of the types above. */
export function differencesOf(
  device: Records,
  { put, remove, disputed }: Merge,
): Map<string, Difference[]> {
  const byEvent = new Map<string, Difference[]>();
  function note(eventId: string, difference: Difference): void {
    if (!byEvent.get(eventId)?.push(difference)) {
      byEvent.set(eventId, [difference]);
    }
  }

  const myEvents = byId(device.events);
  for (const after of put.events) {
    const before = myEvents.get(after.id) ?? after;
    for (const field of changedFields(before, after)) {
      note(after.id, { type: "event", field, before, after });
    }
  }

  const myBudgets = new Map(
    device.categoryBudgets.map((budget) => [keyOf(budget), budget.amountMinor]),
  );
  for (const budget of put.categoryBudgets) {
    const beforeMinor = myBudgets.get(keyOf(budget)) ?? 0;
    if (beforeMinor !== budget.amountMinor) {
      note(budget.eventId, { type: "budget", beforeMinor, budget });
    }
  }

  const myExpenses = byId(device.expenses);
  for (const expense of put.expenses) {
    const before = myExpenses.get(expense.id);
    if (before && changedFields(before, expense).length > 0) {
      note(expense.eventId, { type: "changed", before, expense });
    }
  }

  for (const dispute of disputed) {
    note(dispute.expense.eventId, { type: "disputed", ...dispute });
  }

  const listed = new Set(disputed.map(({ expense }) => expense.id));
  const wasDeleted = new Set(remove.deletions);
  const arriving = put.expenses.filter(
    ({ id }) => !myExpenses.has(id) && !listed.has(id),
  );
  for (const type of ["restored", "added"] as const) {
    for (const expense of arriving) {
      if (wasDeleted.has(expense.id) === (type === "restored")) {
        note(expense.eventId, { type, expense });
      }
    }
  }
  return byEvent;
}
