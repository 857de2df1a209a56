import type { DayNames } from "./days";
import type { BudgetEvent, EventType } from "./records";
import { foldName } from "./text/fold";
import { dotted } from "./text/words";

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  wedding: "Wedding",
  trip: "Trip",
  party: "Party",
  gathering: "Gathering",
  other: "Other",
};

/** "Wedding · Jun 12, 2027". An event that is named after its type does not say it twice. */
export function typeAndDate(
  { name, type, date }: BudgetEvent,
  dayNames: DayNames,
): string {
  const typeName = EVENT_TYPE_NAMES[type];
  return dotted(
    foldName(typeName) !== foldName(name) && typeName,
    date && dayNames.plain(date),
  );
}
