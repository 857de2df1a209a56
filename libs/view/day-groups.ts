import type { Day } from "../days";
import { netOf } from "../money/totals";
import type { Expense } from "../records";

export type DayHeading = { day: Day; subtotalMinor: number };
export type ListItem = DayHeading | Expense;

export function isExpense(item: object | undefined): item is Expense {
  return item !== undefined && "id" in item;
}

/** The first `limit` rows of a list that is sorted by date, with a heading before each day. */
export function withDayHeadings(
  expenses: readonly Expense[],
  limit = Infinity,
): ListItem[] {
  const items: ListItem[] = [];
  let heading: DayHeading | undefined;
  let room = limit;
  for (const expense of expenses) {
    if (heading?.day !== expense.date) {
      if (room <= 0) break;
      heading = { day: expense.date, subtotalMinor: 0 };
      items.push(heading);
    }
    heading.subtotalMinor += netOf(expense);
    if (room-- > 0) items.push(expense);
  }
  return items;
}
