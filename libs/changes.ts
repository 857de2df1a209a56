import {
  findByName,
  labelsFrom,
  leastUsedColour,
  STARTER_CATEGORIES,
} from "./categories";
import { stampAfter, type Instant } from "./instants";
import { DEFAULT_SETTINGS, type Category, type Expense } from "./records";
import type { Changes } from "./repository";

type Stamps = { createdAt: Instant; updatedAt: Instant };

/** The stamps of a new record, or of an edit to `previous`. */
export function stampsFor(previous: Stamps | undefined, now: Date): Stamps {
  return previous
    ? {
        createdAt: previous.createdAt,
        updatedAt: stampAfter(previous.updatedAt, now),
      }
    : { createdAt: now.toISOString(), updatedAt: now.toISOString() };
}

/** Brings any storage to the state of a first launch. */
export function firstLaunch(newId: () => string, now: Date): Changes {
  const categories = STARTER_CATEGORIES.map((starter) => ({
    id: newId(),
    ...starter,
    createdAt: now.toISOString(),
  }));
  return { clear: true, put: { categories }, settings: DEFAULT_SETTINGS };
}

/** The category with this name, or a new one if there is none. */
export function categoryNamed(
  name: string,
  categories: readonly Category[],
  newId: () => string,
  now: Date,
): Category {
  return (
    findByName(categories, name) ?? {
      id: newId(),
      name,
      colour: leastUsedColour(categories),
      createdAt: now.toISOString(),
    }
  );
}

export function deletionOf(
  { id, eventId, updatedAt }: Expense,
  now: Date,
): Changes {
  return {
    remove: { expenses: [id] },
    put: {
      deletions: [{ id, eventId, deletedAt: stampAfter(updatedAt, now) }],
    },
  };
}

/** Writes a deleted expense back as it was, less a category that has gone since. */
export function undoingOf(
  expense: Expense,
  categories: readonly Category[],
): Changes {
  const categoryId = labelsFrom(categories)(expense.categoryId).id;
  return {
    remove: { deletions: [expense.id] },
    put: { expenses: [{ ...expense, categoryId }] },
  };
}

/** What a write leaves of one event's expenses, so that a loaded list need not be read again. */
export function eventExpensesAfter(
  eventId: string,
  expenses: readonly Expense[],
  { clear, remove = {}, put = {} }: Changes,
): Expense[] {
  const written = put.expenses ?? [];
  const replaced = new Set([
    ...(remove.expenses ?? []),
    ...written.map(({ id }) => id),
  ]);
  const emptied = clear || remove.events?.includes(eventId);

  return (emptied ? [] : expenses)
    .filter(({ id }) => !replaced.has(id))
    .map((expense) =>
      remove.categories?.includes(expense.categoryId ?? "")
        ? { ...expense, categoryId: null }
        : expense,
    )
    .concat(written.filter((expense) => expense.eventId === eventId));
}
