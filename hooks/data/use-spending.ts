import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { withView, type EventExpenses } from "@/libs/view/expense-list";
import { withKnownCategories } from "@/libs/view/filter";
import { writeViewPrefs, type ViewPrefs } from "@/libs/view/view-prefs";
import { expenseListQuery } from "@/state/queries";
import { useServices } from "../app/use-services";
import { useCategories } from "./use-overview";

export type Spending = EventExpenses & {
  changeView(change: Partial<ViewPrefs>): void;
};

/** An event's list, which is null until it is read, and a way to sort and filter it. */
export function useSpending(eventId: string): {
  spending: Spending | null;
  query: UseQueryResult;
} {
  const services = useServices();
  const { preferences, locale, logError } = services;
  const cache = useQueryClient();
  const categories = useCategories();
  const options = expenseListQuery(services, eventId);
  const query = useQuery(options);

  const { expenses, view: stored } = query.data ?? {};
  const view = useMemo(
    () =>
      stored && {
        ...stored,
        filter: withKnownCategories(stored.filter, categories),
      },
    [stored, categories],
  );

  function changeView(change: Partial<ViewPrefs>): void {
    const next = cache.setQueryData<EventExpenses>(
      options.queryKey,
      (list) => list && withView(list, change, locale.tag),
    );
    // On a full disk the choice still holds until the app closes.
    if (next) writeViewPrefs(preferences, eventId, next.view).catch(logError);
  }

  return {
    spending: expenses && view ? { expenses, view, changeView } : null,
    query,
  };
}
