import { ascending, groupBy, sumBy } from "../collections";
import type { Day } from "../days";
import { isOverdue, owedOn } from "../money/totals";
import type { Expense } from "../records";

export type DueHeading = { title: string; owedMinor: number };

function titleFor(dueDate: Day | null, today: Day): string {
  if (dueDate === null) return "No due date";
  return isOverdue(dueDate, today) ? "Overdue" : "Coming up";
}

/** What is not fully paid, the soonest due first, under a heading for each group. */
export function toPayItems(
  expenses: readonly Expense[],
  today: Day,
): (DueHeading | Expense)[] {
  const unpaid = expenses
    .filter((expense) => owedOn(expense) > 0)
    .sort(
      (a, b) =>
        ascending(a.dueDate ?? "never", b.dueDate ?? "never") ||
        owedOn(b) - owedOn(a) ||
        ascending(a.id, b.id),
    );
  return [
    ...groupBy(unpaid, ({ dueDate }) => titleFor(dueDate, today)),
  ].flatMap(([title, group]) => [
    { title, owedMinor: sumBy(group, owedOn) },
    ...group,
  ]);
}
