import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useDeferredValue, useEffect, useRef, type ReactNode } from "react";
import { useListPadding } from "@/components/screen/screen";
import { useToday } from "@/hooks/app/use-today";
import { useEvents } from "@/hooks/data/use-overview";
import type { EventSummary } from "@/libs/repository";
import { BackupReminder } from "./backup-reminder";
import { EventCard } from "./event-card";
import { NoEvents } from "./no-events";
import { ResumeOffers } from "./resume-offers";

/** Only while the list is in view, so that logging an expense does not count the changes again. */
function Offers(): ReactNode {
  return (
    useIsFocused() && (
      <>
        <ResumeOffers />
        <BackupReminder />
      </>
    )
  );
}

export function EventList(): ReactNode {
  // Deferred, since most writes are made on a screen that covers this one.
  const events = useDeferredValue(useEvents());
  const today = useToday();
  const padding = useListPadding();
  const list = useRef<FlashListRef<EventSummary>>(null);

  // An event that is added or used moves to the top, and the list follows it.
  const latestId = events[0]?.id;
  useEffect(() => {
    list.current?.scrollToTop();
  }, [latestId]);

  if (events.length === 0) {
    return (
      <NoEvents>
        <Offers />
      </NoEvents>
    );
  }
  return (
    <FlashList
      ref={list}
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EventCard event={item} today={today} />}
      ListHeaderComponent={Offers}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
