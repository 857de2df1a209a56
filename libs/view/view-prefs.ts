import type * as z from "zod";
import type { KeyValueStore } from "../ports";
import { readPreference } from "../preferences";
import { removes, type Changes } from "../repository";
import { filterSchema, NO_FILTER } from "./filter";
import { sortSchema } from "./sort";

const viewPrefsSchema = sortSchema.extend({ filter: filterSchema });

export type ViewPrefs = z.output<typeof viewPrefsSchema>;

export const DEFAULT_VIEW: ViewPrefs = {
  sortField: "date",
  sortDir: "desc",
  filter: NO_FILTER,
};

const KEY_PREFIX = "viewprefs:";

export function readViewPrefs(
  store: KeyValueStore,
  eventId: string,
): Promise<ViewPrefs> {
  return readPreference(
    store,
    KEY_PREFIX + eventId,
    viewPrefsSchema,
    DEFAULT_VIEW,
  );
}

export function writeViewPrefs(
  store: KeyValueStore,
  eventId: string,
  prefs: ViewPrefs,
): Promise<void> {
  return store.setItem(KEY_PREFIX + eventId, JSON.stringify(prefs));
}

/** The events that have stored preferences, and that a write removes. */
export async function eventsLosingViews(
  store: KeyValueStore,
  changes: Changes,
): Promise<string[]> {
  if (!changes.clear && !changes.remove?.events) return [];
  return (await store.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length))
    .filter((eventId) => removes(changes, "events", eventId));
}

export async function pruneViewPrefs(
  store: KeyValueStore,
  changes: Changes,
): Promise<void> {
  for (const eventId of await eventsLosingViews(store, changes)) {
    await store.removeItem(KEY_PREFIX + eventId);
  }
}
