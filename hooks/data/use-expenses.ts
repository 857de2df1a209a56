import {
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import type { Expense } from "@/libs/records";
import type { EventSummary, Repository } from "@/libs/repository";
import { cacheKeys } from "@/state/cache-keys";
import { useServices } from "../app/use-services";

/** Fewer expenses than this are read within a frame or two. */
const LONG_LIST = 500;

/** How far back into other events the name suggestions look. */
const LATEST_FOR_SUGGESTIONS = 1_000;

function expensesQuery(
  repository: Repository,
  eventId: string,
): FetchQueryOptions<Expense[]> {
  return {
    queryKey: cacheKeys.expensesOf(eventId),
    queryFn: () => repository.expensesOf(eventId),
    // A write keeps the objects of untouched rows, so there is nothing to compare.
    structuralSharing: false,
  };
}

export function useExpenses(eventId: string): UseQueryResult<Expense[]> {
  return useQuery(expensesQuery(useServices().repository, eventId));
}

/** Reads a long list ahead, so that it is ready when its event is opened. */
export function useReadAhead({ id, expenseCount }: EventSummary): void {
  const { repository } = useServices();
  const cache = useQueryClient();
  const isLong = expenseCount >= LONG_LIST;
  useEffect(() => {
    if (isLong) void cache.prefetchQuery(expensesQuery(repository, id));
  }, [isLong, id, cache, repository]);
}

/** An event's own expenses, and the latest of every other event. */
export function usePastExpenses(eventId: string): Expense[] {
  const { repository } = useServices();
  const { data: own } = useExpenses(eventId);
  const { data: latest } = useQuery({
    queryKey: cacheKeys.latestExpenses,
    queryFn: () => repository.latestExpenses(LATEST_FOR_SUGGESTIONS),
    gcTime: 0,
  });
  return useMemo(
    () =>
      (latest ?? [])
        .filter((expense) => expense.eventId !== eventId)
        .concat(own ?? []),
    [latest, own, eventId],
  );
}
