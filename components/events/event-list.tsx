import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router, useIsFocused } from "expo-router";
import { useEffect, useRef, type ReactNode } from "react";
import { Notice } from "@/components/screen/notice";
import { ScreenBody, useListPadding } from "@/components/screen/screen";
import { useEvents } from "@/hooks/data/use-overview";
import type { EventSummary } from "@/libs/repository";
import { routes } from "@/libs/routes";
import { EventCard } from "./event-card";
import { ResumeOffers } from "./resume-offers";

export function EventList(): ReactNode {
  const events = useEvents();
  const padding = useListPadding();
  const list = useRef<FlashListRef<EventSummary>>(null);
  const offers = useIsFocused() ? <ResumeOffers /> : null;

  // An event that is added or used moves to the top, and the list follows it.
  const latestId = events[0]?.id;
  useEffect(() => {
    list.current?.scrollToTop();
  }, [latestId]);

  if (events.length === 0) {
    return (
      <ScreenBody>
        {offers}
        <Notice
          title="No events yet"
          detail="Give a wedding, trip or party its own budget, and always know what's left."
          action={{
            label: "Create event",
            onPress: () => router.navigate(routes.eventForm()),
          }}
        />
      </ScreenBody>
    );
  }
  return (
    <FlashList
      ref={list}
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EventCard event={item} />}
      ListHeaderComponent={offers}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
