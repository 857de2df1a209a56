import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useDeferredValue, useEffect, useMemo } from "react";
import type { Expense } from "@/libs/records";
import type { EventSummary } from "@/libs/repository";
import { purchasesIn, type Purchases } from "@/libs/view/suggestions";
import { expenseListQuery, latestExpensesQuery } from "@/state/queries";
import { useServices } from "../app/use-services";

/** Fewer expenses than this are read within a frame or two. */
const LONG_LIST = 500;

const NONE: readonly Expense[] = [];

/** Reads a long list ahead, so that it is ready when its event is opened. */
export function useReadAhead({ id, expenseCount }: EventSummary): void {
  const services = useServices();
  const cache = useQueryClient();
  const isLong = expenseCount >= LONG_LIST;
  useEffect(() => {
    if (isLong) void cache.prefetchQuery(expenseListQuery(services, id));
  }, [isLong, id, cache, services]);
}

/** What was bought for an event, and lately for the others. It is worked out after the form has drawn. */
export function usePurchases(eventId: string): Purchases {
  const services = useServices();
  const list = useQuery(expenseListQuery(services, eventId)).data;
  const own = useDeferredValue(list?.expenses ?? NONE, NONE);
  const latest = useDeferredValue(
    useQuery(latestExpensesQuery(services)).data ?? NONE,
  );
  const ownPurchases = useMemo(() => purchasesIn(eventId, own), [own, eventId]);
  return useMemo(
    () =>
      purchasesIn(
        eventId,
        latest.filter((expense) => expense.eventId !== eventId),
        ownPurchases,
      ),
    [latest, ownPurchases, eventId],
  );
}
