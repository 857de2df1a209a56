import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FilterForm } from "@/components/filter/filter-form";
import { NotFound } from "@/components/screen/not-found";
import { QueryFallback } from "@/components/screen/notice";
import { useEvent } from "@/hooks/data/use-overview";
import { useSpending } from "@/hooks/data/use-spending";

export default function FilterRoute(): ReactNode {
  const { eventId = "" } = useLocalSearchParams<{ eventId?: string }>();
  const event = useEvent(eventId);
  const { spending, query } = useSpending(eventId);

  if (!event) return <NotFound what="Event" />;
  return spending ? (
    <FilterForm event={event} {...spending} />
  ) : (
    <QueryFallback query={query} />
  );
}
