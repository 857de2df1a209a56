import { router } from "expo-router";
import type { ReactNode } from "react";
import { EventList } from "@/components/events/event-list";
import { EventsHeader } from "@/components/events/events-header";
import { Screen } from "@/components/screen/screen";
import { FloatingButton } from "@/components/ui/button";
import { routes } from "@/libs/routes";

export default function EventsRoute(): ReactNode {
  return (
    <Screen hasFloatingButton>
      <EventsHeader />
      <FloatingButton
        label="Add event"
        onPress={() => router.navigate(routes.eventForm())}
      />
      <EventList />
    </Screen>
  );
}
