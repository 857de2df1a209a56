import type { EventType } from "./records";

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  wedding: "Wedding",
  trip: "Trip",
  party: "Party",
  gathering: "Gathering",
  other: "Other",
};
