import type * as z from "zod";
import type { KeyValueStore } from "../ports";
import type { Changes } from "../repository";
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

/** A value that is absent, unreadable or malformed gives the defaults. */
export async function readViewPrefs(
  store: KeyValueStore,
  eventId: string,
): Promise<ViewPrefs> {
  try {
    const stored = await store.getItem(KEY_PREFIX + eventId);
    return stored === null
      ? DEFAULT_VIEW
      : viewPrefsSchema.parse(JSON.parse(stored));
  } catch {
    return DEFAULT_VIEW;
  }
}

export function writeViewPrefs(
  store: KeyValueStore,
  eventId: string,
  prefs: ViewPrefs,
): Promise<void> {
  return store.setItem(KEY_PREFIX + eventId, JSON.stringify(prefs));
}

/** Forgets the preferences of the events that a write removed. */
export async function pruneViewPrefs(
  store: KeyValueStore,
  { clear, remove }: Changes,
): Promise<void> {
  const keys = clear
    ? (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
    : (remove?.events ?? []).map((eventId) => KEY_PREFIX + eventId);
  for (const key of keys) await store.removeItem(key);
}
