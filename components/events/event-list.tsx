import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useEffect, useRef, type ReactNode } from "react";
import { useListPadding } from "@/components/screen/screen";
import { useToday } from "@/hooks/app/use-today";
import { useEvents } from "@/hooks/data/use-overview";
import type { EventSummary } from "@/libs/repository";
import { BackupReminder } from "./backup-reminder";
import { EventCard } from "./event-card";
import { NoEvents } from "./no-events";
import { ResumeOffers } from "./resume-offers";

export function EventList(): ReactNode {
  const events = useEvents();
  const today = useToday();
  const padding = useListPadding();
  const list = useRef<FlashListRef<EventSummary>>(null);
  const focused = useIsFocused();

  // An event that is added or used moves to the top, and the list follows it.
  const latestId = events[0]?.id;
  useEffect(() => {
    list.current?.scrollToTop();
  }, [latestId]);

  if (events.length === 0) {
    return <NoEvents>{focused && <ResumeOffers />}</NoEvents>;
  }
  return (
    <FlashList
      ref={list}
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EventCard event={item} today={today} />}
      ListHeaderComponent={
        focused ? (
          <>
            <ResumeOffers />
            <BackupReminder />
          </>
        ) : null
      }
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
