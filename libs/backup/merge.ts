import { keptAfter } from "../changes/stamps";
import { ascending, byId } from "../collections";
import type {
  BudgetEvent,
  CategoryBudget,
  Deletion,
  Expense,
  Records,
} from "../records";
import { keyOf } from "../repository";
import type { Backup } from "./format";
import { matchCategories } from "./match-categories";
import { mergeFields } from "./merge-fields";

/** An expense that one side has and the other deleted later. */
export type Disputed = {
  expense: Expense;
  /** The side that deleted it. */
  deletedBy: "file" | "device";
};

export type MergeChoices = {
  /** The disputed expenses that are to outlive their deletion. */
  keep: ReadonlySet<string>;
  /** The file's events that are to be left out. */
  skip: ReadonlySet<string>;
};

export type Merge = {
  put: Records;
  remove: { expenses: string[]; deletions: string[] };
  disputed: Disputed[];
};

/** A record wins a tie with a deletion. */
function deletes(deletion: Deletion, expense: Expense): boolean {
  return (
    deletion.eventId === expense.eventId &&
    deletion.deletedAt > expense.updatedAt
  );
}

function newerBudgets(
  device: Records,
  theirBudgets: CategoryBudget[],
): CategoryBudget[] {
  const known = byId(device.categories);
  const current = new Map(
    device.categoryBudgets.map((mine) => [keyOf(mine), mine]),
  );
  const origin = ({
    eventId,
    amountMinor,
    updatedAt,
  }: CategoryBudget): string => [eventId, amountMinor, updatedAt].join();
  const origins = new Set(device.categoryBudgets.map(origin));

  const newer = new Map<string, CategoryBudget>();
  for (const theirs of theirBudgets) {
    // The device's own budget, come back under a name that its category no longer has.
    if (!known.has(theirs.categoryId) && origins.has(origin(theirs))) continue;
    const key = keyOf(theirs);
    const mine = newer.get(key) ?? current.get(key);
    const order = mine
      ? ascending(theirs.updatedAt, mine.updatedAt) ||
        theirs.amountMinor - mine.amountMinor
      : 1;
    if (order > 0) newer.set(key, theirs);
  }
  return [...newer.values()];
}

/** What to write so that the device holds the newer of each change. */
export function mergeRecords(
  device: Records,
  file: Backup & Records,
  { keep, skip }: MergeChoices,
  now: Date,
): Merge {
  const { schemaVersion } = file;
  const myEvents = byId(device.events);
  const myExpenses = byId(device.expenses);
  const myDeletions = byId(device.deletions);
  const { unmatched, adopt, winsTie } = matchCategories(
    device.categories,
    file,
  );
  const wanted = ({ eventId }: { eventId: string }): boolean =>
    !skip.has(eventId);

  const events: BudgetEvent[] = [];
  const expenses: Expense[] = [];
  const deletions: Deletion[] = [];
  const removed: string[] = [];
  const disputed: Disputed[] = [];

  /** Returns whether the expense is kept. */
  function dispute(
    expense: Expense,
    deletion: Deletion,
    deletedBy: Disputed["deletedBy"],
  ): boolean {
    disputed.push({ expense, deletedBy });
    if (keep.has(expense.id)) expenses.push(keptAfter(expense, deletion, now));
    return keep.has(expense.id);
  }

  for (const theirs of file.events) {
    if (skip.has(theirs.id)) continue;
    const mine = myEvents.get(theirs.id);
    const merged = mine ? mergeFields(mine, theirs, schemaVersion) : theirs;
    if (merged !== mine) events.push(merged);
  }

  for (const theirs of file.expenses.filter(wanted).map(adopt)) {
    const mine = myExpenses.get(theirs.id);
    const deletion = myDeletions.get(theirs.id);
    const merged = mine
      ? mergeFields(mine, theirs, schemaVersion, winsTie)
      : theirs;
    if (deletion && deletes(deletion, theirs)) {
      dispute(theirs, deletion, "device");
    } else if (merged !== mine) expenses.push(merged);
  }

  for (const deletion of file.deletions.filter(wanted)) {
    const mine = myExpenses.get(deletion.id);
    if (mine) {
      if (!deletes(deletion, mine) || dispute(mine, deletion, "file")) continue;
      removed.push(mine.id);
    }
    if (deletion.deletedAt > (myDeletions.get(deletion.id)?.deletedAt ?? "")) {
      deletions.push(deletion);
    }
  }

  const budgets = newerBudgets(
    device,
    file.categoryBudgets.filter(wanted).map(adopt),
  );
  const needed = new Set(
    [...expenses, ...budgets]
      .filter(({ amountMinor }) => amountMinor > 0)
      .map(({ categoryId }) => categoryId),
  );
  const bringsAll = file.scope === "all" && skip.size === 0;
  const categories = unmatched.filter(({ id }) => bringsAll || needed.has(id));
  const present = byId([...device.categories, ...categories]);
  const categoryBudgets = budgets.filter(({ categoryId }) =>
    present.has(categoryId),
  );

  return {
    put: { categories, events, expenses, deletions, categoryBudgets },
    remove: {
      expenses: removed,
      deletions: expenses.map(keyOf).filter((id) => myDeletions.has(id)),
    },
    disputed,
  };
}
