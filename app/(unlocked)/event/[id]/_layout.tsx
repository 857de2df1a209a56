import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EventHeader } from "@/components/event-detail/event-header";
import { EventTabs } from "@/components/event-detail/event-tabs";
import { NotFound } from "@/components/screen/not-found";
import { Screen } from "@/components/screen/screen";
import { FloatingButton } from "@/components/ui/button";
import { useEvent } from "@/hooks/data/use-overview";
import { routes } from "@/libs/routes";

export default function EventLayout(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  if (!event) return <NotFound what="Event" />;

  return (
    <Screen hasFloatingButton>
      <EventHeader event={event} />
      <FloatingButton
        label="Add expense"
        onPress={() => router.navigate(routes.expenseForm(event.id))}
      />
      <EventTabs event={event} />
    </Screen>
  );
}
