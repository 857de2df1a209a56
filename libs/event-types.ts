import type { DayNames } from "./days";
import type { BudgetEvent, EventType } from "./records";
import { dotted } from "./text/words";

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  wedding: "Wedding",
  trip: "Trip",
  party: "Party",
  gathering: "Gathering",
  other: "Other",
};

/** "Wedding · Jun 12, 2027" */
export function typeAndDate(
  { type, date }: BudgetEvent,
  dayNames: DayNames,
): string {
  return dotted(EVENT_TYPE_NAMES[type], date && dayNames.plain(date));
}
