import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { EventExpenses } from "@/libs/view/expense-list";
import { withKnownCategories } from "@/libs/view/filter";
import type { ViewPrefs } from "@/libs/view/view-prefs";
import { changeView } from "@/state/change-view";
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

  const cache = useQueryClient();
  const categories = useCategories();
  const query = useQuery(expenseListQuery(services, eventId));

  const { expenses, view: stored } = query.data ?? {};
  const view = useMemo(
    () =>
      stored && {
        ...stored,
        filter: withKnownCategories(stored.filter, categories),
      },
    [stored, categories],
  );

  const change = (part: Partial<ViewPrefs>): void =>
    changeView(cache, services, eventId, part);

  return {
    spending: expenses && view ? { expenses, view, changeView: change } : null,
    query,
  };
}
