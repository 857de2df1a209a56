import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import type { Expense } from "@/libs/records";
import type { EventSummary } from "@/libs/repository";
import { expenseListQuery, latestExpensesQuery } from "@/state/queries";
import { useServices } from "../app/use-services";

/** Fewer expenses than this are read within a frame or two. */
const LONG_LIST = 500;

/** Reads a long list ahead, so that it is ready when its event is opened. */
export function useReadAhead({ id, expenseCount }: EventSummary): void {
  const services = useServices();
  const cache = useQueryClient();
  const isLong = expenseCount >= LONG_LIST;
  useEffect(() => {
    if (isLong) void cache.prefetchQuery(expenseListQuery(services, id));
  }, [isLong, id, cache, services]);
}

/** An event's own expenses, and the latest of every other event. */
export function usePastExpenses(eventId: string): Expense[] {
  const services = useServices();
  const own = useQuery(expenseListQuery(services, eventId)).data?.expenses;
  const { data: latest } = useQuery(latestExpensesQuery(services));
  return useMemo(
    () =>
      (latest ?? [])
        .filter((expense) => expense.eventId !== eventId)
        .concat(own ?? []),
    [latest, own, eventId],
  );
}
