import { distanceTo, type Day, type DayNames } from "../days";
import type { BudgetEvent, EventType } from "../records";
import { foldName } from "../text/fold";
import { progressOf, spanOf } from "./schedule";

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  wedding: "Wedding",
  trip: "Trip",
  party: "Party",
  gathering: "Gathering",
  other: "Other",
};

/** The words for when an event is. Each is null where it does not apply. */
export type EventWords = {
  /** Null for an event that is named after its type. */
  type: string | null;
  /** "Jun 12, 2027" or "Jan 3 to Jan 16". */
  dates: string | null;
  /** "Day 7 of 14" */
  progress: string | null;
  /** "in 154 days" to its start, or "3 days ago" since its end. */
  distance: string | null;
};

export function describeEvent(
  event: BudgetEvent,
  dayNames: DayNames,
  today: Day,
): EventWords {
  const { name, date } = event;
  const type = EVENT_TYPE_NAMES[event.type];
  const span = spanOf(event);
  const progress = progressOf(event, today);
  const nearest = span && today > span.last ? span.last : date;

  return {
    type: foldName(type) === foldName(name) ? null : type,
    dates: span
      ? `${dayNames.short(span.first, span.last)} to ${progress ? dayNames.short(span.last, today) : dayNames.plain(span.last)}`
      : date && dayNames.plain(date),
    progress: progress && `Day ${progress.day} of ${progress.days}`,
    distance: progress ? null : nearest && distanceTo(nearest, today),
  };
}
