import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ExpenseForm } from "@/components/expense-form/expense-form";
import { NotFound } from "@/components/screen/not-found";
import { QueryFallback } from "@/components/screen/notice";
import { useEvent } from "@/hooks/data/use-overview";
import { useRecord } from "@/hooks/data/use-record";
import { useSpending } from "@/hooks/data/use-spending";

export default function ExpenseFormRoute(): ReactNode {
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
  return (
    <ExpenseForm key={id} event={event} spending={spending} expense={expense} />
  );
}
