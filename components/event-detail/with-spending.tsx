import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { NotFound } from "@/components/screen/not-found";
import { QueryFallback } from "@/components/screen/notice";
import { useEvent } from "@/hooks/data/use-overview";
import { useRecord } from "@/hooks/data/use-record";
import { useSpending, type Spending } from "@/hooks/data/use-spending";
import type { Expense } from "@/libs/records";
import type { EventSummary } from "@/libs/repository";

export type SpendingProps = {
  event: EventSummary;
  spending: Spending;
  expense?: Expense;
};

/** Shows a screen once the event, and any expense, that its address names are read. */
export function WithSpending({
  screen: Shown,
}: {
  screen: ComponentType<SpendingProps>;
}): ReactNode {
  const { eventId = "", id } = useLocalSearchParams<{
    eventId?: string;
    id?: string;
  }>();
  const event = useEvent(eventId);
  const { spending, query } = useSpending(eventId);
  const expense = useRecord(spending?.expenses ?? [], id);

  if (!event) return <NotFound what="Event" />;
  if (!spending) return <QueryFallback query={query} />;
  if (id && !expense) return <NotFound what="Expense" />;
  return <Shown key={id} event={event} spending={spending} expense={expense} />;
}
