import { STARTER_CATEGORIES } from "../categories/categories";
import type { Category } from "../records";

/** The schema version in which each key of a record, or list of a file, first appeared. The rest are from version 1. */
const ADDED_IN: Record<string, number> = {
  currencySymbol: 2,
  days: 2,
  kind: 2,
  paidMinor: 2,
  dueDate: 2,
  stamps: 2,
  icon: 2,
  categoryBudgets: 2,
};

export function canHold(version: number, key: string): boolean {
  return version >= (ADDED_IN[key] ?? 1);
}

/**
 * Returns a function that readies a record of an older file for today's schema. A key
 * that its version did not have means nothing, whatever it holds, and takes its default.
 */
export function upgraderFrom(version: number): (record: unknown) => unknown {
  const later = Object.keys(ADDED_IN).filter((key) => !canHold(version, key));
  return (record) =>
    typeof record === "object" && record && later.some((key) => key in record)
      ? Object.fromEntries(
          Object.entries(record).filter(([key]) => canHold(version, key)),
        )
      : record;
}

/** As the database's migration does. */
export function withStarterIcon(category: Category): Category {
  const starter = STARTER_CATEGORIES.find(({ name }) => name === category.name);
  return { ...category, icon: starter?.icon ?? null };
}
