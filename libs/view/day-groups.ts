import type { Day } from "../days";
import { netOf } from "../money/totals";
import type { Expense } from "../records";

export type DayHeading = { day: Day; subtotalMinor: number };
export type ListItem = DayHeading | Expense;

export function isExpense(item: object | undefined): item is Expense {
  return item !== undefined && "id" in item;
}

/** Puts a heading before each day of a list that is sorted by date. */
export function withDayHeadings(expenses: readonly Expense[]): ListItem[] {
  const items: ListItem[] = [];
  let heading: DayHeading | undefined;
  for (const expense of expenses) {
    if (heading?.day !== expense.date) {
      heading = { day: expense.date, subtotalMinor: 0 };
      items.push(heading);
    }
    heading.subtotalMinor += netOf(expense);
    items.push(expense);
  }
  return items;
}
