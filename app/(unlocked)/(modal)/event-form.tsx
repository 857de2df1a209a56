import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EventForm } from "@/components/events/event-form";
import { NotFound } from "@/components/screen/not-found";
import { useEvent } from "@/hooks/data/use-overview";

export default function EventFormRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const event = useEvent(id);
  return id && !event ? (
    <NotFound what="Event" />
  ) : (
    <EventForm key={id} event={event} />
  );
}
