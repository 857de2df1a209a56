import { useMemo, useState } from "react";
import type { Expense } from "@/libs/records";
import { withDayHeadings, type ListItem } from "@/libs/view/day-groups";

/** The list works out a place for every row that it is given, so at first it gets only this many. */
const FIRST_ROWS = 200;
const GROWTH = 16;

/** The rows and headings that the list has so far, a row that was just saved among them, and a way to lengthen it as its end comes near. */
export function useListItems(
  expenses: readonly Expense[],
  byDay: boolean,
  savedId: string | null,
): [readonly ListItem[], lengthen: () => void] {
  const [limit, setLimit] = useState(FIRST_ROWS);

  const savedIndex =
    savedId === null ? -1 : expenses.findIndex(({ id }) => id === savedId);
  if (savedIndex >= limit) setLimit(savedIndex + FIRST_ROWS);

  const items = useMemo(
    () => (byDay ? withDayHeadings(expenses, limit) : expenses.slice(0, limit)),
    [byDay, expenses, limit],
  );
  return [items, () => limit < expenses.length && setLimit(limit * GROWTH)];
}
