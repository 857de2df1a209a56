import { STARTER_CATEGORIES } from "../categories/categories";
import { DEFAULT_SETTINGS } from "../records";
import type { Changes } from "../repository";

/** Brings any storage to the state of a first launch. */
export function firstLaunch(newId: () => string, now: Date): Changes {
  const categories = STARTER_CATEGORIES.map((starter) => ({
    id: newId(),
    ...starter,
    createdAt: now.toISOString(),
  }));
  return { clear: true, put: { categories }, settings: DEFAULT_SETTINGS };
}
