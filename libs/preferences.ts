import type * as z from "zod";
import type { KeyValueStore } from "./ports";

/** A value that is absent, unreadable or malformed gives the fallback. */
export async function readPreference<T>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
  fallback: T,
): Promise<T> {
  try {
    const stored = await store.getItem(key);
    return stored === null ? fallback : schema.parse(JSON.parse(stored));
  } catch {
    return fallback;
  }
}
