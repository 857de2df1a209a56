import type { UseQueryResult } from "@tanstack/react-query";
import type { Expense } from "@/libs/records";
import type { ViewPrefs } from "@/libs/view/view-prefs";
import { useExpenses } from "./use-expenses";
import { useViewPrefs } from "./use-view-prefs";

/** An event's expenses, with the sort and filter chosen for them. */
export type Spending = {
  expenses: Expense[];
  view: ViewPrefs;
  changeView(change: Partial<ViewPrefs>): void;
};

/** Null until both are read, so that no list flashes empty or in the wrong order. */
export function useSpending(eventId: string): {
  spending: Spending | null;
  query: UseQueryResult;
} {
  const query = useExpenses(eventId);
  const [view, changeView] = useViewPrefs(eventId);
  return {
    spending:
      query.data && view ? { expenses: query.data, view, changeView } : null,
    query,
  };
}
