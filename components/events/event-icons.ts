import type { IconName } from "@/components/ui/icon-set";
import type { EventType } from "@/libs/records";

export const EVENT_ICONS: Record<EventType, IconName> = {
  wedding: "heart",
  trip: "map",
  party: "gift",
  gathering: "users",
  other: "star",
};
