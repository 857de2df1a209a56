import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { ScreenHeader } from "@/components/screen/screen";
import { IconButton } from "@/components/ui/button";
import { useViewport } from "@/components/ui/viewport";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import { describeEvent } from "@/libs/events/describe";
import type { BudgetEvent } from "@/libs/records";
import { routes } from "@/libs/routes";
import { dotted } from "@/libs/text/words";
import { ShareSheet } from "./share-sheet";

export function EventHeader({ event }: { event: BudgetEvent }): ReactNode {
  const { dayNames } = useServices();
  const { narrow } = useViewport();
  const { type, dates, progress, distance } = describeEvent(
    event,
    dayNames,
    useToday(),
  );
  const [sharing, setSharing] = useState(false);

  return (
    <>
      <ScreenHeader
        title={event.name}
        subtitle={
          narrow
            ? dotted(type, progress ?? dates)
            : dotted(type, dates, progress ?? distance)
        }
      >
        <IconButton
          icon="share"
          label="Share event"
          onPress={() => setSharing(true)}
        />
        <IconButton
          icon="pencil"
          label="Edit event"
          onPress={() => router.navigate(routes.eventForm(event.id))}
        />
      </ScreenHeader>
      {sharing && (
        <ShareSheet event={event} onClose={() => setSharing(false)} />
      )}
    </>
  );
}
