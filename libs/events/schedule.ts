import { daysBetween, shiftDay, type Day } from "../days";
import type { BudgetEvent } from "../records";

export type Schedule = Pick<BudgetEvent, "date" | "days">;

const LAST_DAY = "9999-12-31";

/** Null unless the event lasts several days. */
export function spanOf({
  date,
  days,
}: Schedule): { first: Day; last: Day } | null {
  if (date === null || days === null) return null;
  return {
    first: date,
    last: shiftDay(date, Math.min(days - 1, daysBetween(date, LAST_DAY))),
  };
}

/** Which of its days an event is on, counting from 1. Null unless it is under way. */
export function progressOf(
  { date, days }: Schedule,
  today: Day,
): { day: number; days: number } | null {
  if (date === null || days === null) return null;
  const day = daysBetween(date, today) + 1;
  return day >= 1 && day <= days ? { day, days } : null;
}
