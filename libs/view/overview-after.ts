import { byId } from "../collections";
import { latest } from "../instants";
import { withCharges } from "../money/event-totals";
import {
  byLastUse,
  countRecords,
  type Changes,
  type EventSummary,
  type Overview,
} from "../repository";
import type { ListPatch } from "./expense-list";

/**
 * The overview after a write to expenses alone, from the rows that came and went, so that
 * logging never adds up the others again. Null if it has to be read afresh.
 */
export function overviewAfter(
  overview: Overview,
  { clear, remove = {}, put = {}, settings }: Changes,
  patches: ReadonlyMap<string, ListPatch>,
): Overview | null {
  const { expenses: written = [], deletions = [], ...otherPuts } = put;
  const { expenses: removedIds = [], ...otherRemovals } = remove;
  if (
    clear ||
    settings ||
    countRecords(otherPuts) + countRecords(otherRemovals) > 0
  ) {
    return null;
  }
  const deleted = byId(deletions);
  if (!removedIds.every((id) => deleted.has(id))) return null;
  if (
    ![...written, ...deletions].every(({ eventId }) => patches.has(eventId))
  ) {
    return null;
  }

  const events: EventSummary[] = [];
  for (const event of overview.events) {
    const { added = [], removed = [] } = patches.get(event.id) ?? {};
    const usedAt = latest([
      ...added.map(({ updatedAt }) => updatedAt),
      ...deletions
        .filter(({ eventId }) => eventId === event.id)
        .map(({ deletedAt }) => deletedAt),
    ]);
    // An Undo takes a stamp back, and only the storage knows which is the latest then.
    if (removed.some(({ updatedAt }) => updatedAt > usedAt)) return null;
    const lastUsedAt = latest([event.lastUsedAt, usedAt]);
    events.push(
      usedAt
        ? withCharges({ ...event, lastUsedAt }, { added, removed })
        : event,
    );
  }
  return { ...overview, events: events.sort(byLastUse) };
}
