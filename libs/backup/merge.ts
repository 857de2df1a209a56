import { categoryFinder } from "../categories";
import { byId } from "../collections";
import { stampAfter } from "../instants";
import type {
  BudgetEvent,
  Category,
  Deletion,
  Expense,
  Records,
} from "../records";

/** An expense that one side has and the other deleted later. */
export type Disputed = {
  expense: Expense;
  /** The side that deleted it. */
  deletedBy: "file" | "device";
};

export type Merge = {
  put: Records;
  remove: { expenses: string[]; deletions: string[] };
  disputed: Disputed[];
};

type Dated = BudgetEvent | Expense;

/** Leaves out the category, whose id differs from one device to the next. */
function contentOf(record: Dated): string {
  const own =
    "eventId" in record
      ? [record.amountMinor, record.eventId]
      : [record.budgetMinor, record.type];
  return JSON.stringify([
    record.name,
    ...own,
    record.date,
    record.note,
    record.createdAt,
  ]);
}

/** A tie is settled by content, so that both devices pick the same record. */
function beats(theirs: Dated, mine: Dated | undefined): boolean {
  if (!mine) return true;
  return theirs.updatedAt === mine.updatedAt
    ? contentOf(theirs) > contentOf(mine)
    : theirs.updatedAt > mine.updatedAt;
}

/** A record wins a tie with a deletion. */
function deletes(deletion: Deletion, expense: Expense): boolean {
  return (
    deletion.eventId === expense.eventId &&
    deletion.deletedAt > expense.updatedAt
  );
}

/** The version to write of an expense that both sides have, or null to leave it. */
function reconcile(theirs: Expense, mine: Expense): Expense | null {
  const [winner, loser] = beats(theirs, mine) ? [theirs, mine] : [mine, theirs];
  if (
    winner.updatedAt === loser.updatedAt &&
    winner.categoryId === null &&
    loser.categoryId !== null
  ) {
    return { ...winner, categoryId: loser.categoryId };
  }
  return winner === mine ? null : winner;
}

/** Matches the file's categories by id, then by name, and points its expenses at the matches. */
function adoptCategories(
  mine: Category[],
  file: Records,
): Pick<Records, "categories" | "expenses"> {
  const ids = byId(mine);
  const named = categoryFinder(mine);
  const matches = new Map<string | null, Category | undefined>(
    file.categories.map(({ id, name }) => [id, ids.get(id) ?? named(name)]),
  );
  return {
    categories: file.categories.filter(({ id }) => !matches.get(id)),
    expenses: file.expenses.map((expense) => ({
      ...expense,
      categoryId: matches.get(expense.categoryId)?.id ?? expense.categoryId,
    })),
  };
}

/**
 * What to write so that the device holds the newer of each change. `keep` names
 * disputed expenses that are to outlive their deletion.
 */
export function mergeRecords(
  device: Records,
  file: Records,
  keep: ReadonlySet<string>,
  now: Date,
): Merge {
  const myEvents = byId(device.events);
  const myExpenses = byId(device.expenses);
  const myDeletions = byId(device.deletions);
  const { categories, expenses } = adoptCategories(device.categories, file);
  const events = file.events.filter((event) =>
    beats(event, myEvents.get(event.id)),
  );

  const put: Records = { categories, events, expenses: [], deletions: [] };
  const removed: string[] = [];
  const disputed: Disputed[] = [];

  /** Returns whether the expense is kept. It then counts as edited after its deletion. */
  function dispute(
    expense: Expense,
    deletion: Deletion,
    deletedBy: Disputed["deletedBy"],
  ): boolean {
    disputed.push({ expense, deletedBy });
    if (!keep.has(expense.id)) return false;
    put.expenses.push({
      ...expense,
      updatedAt: stampAfter(deletion.deletedAt, now),
    });
    return true;
  }

  for (const theirs of expenses) {
    const mine = myExpenses.get(theirs.id);
    const deletion = myDeletions.get(theirs.id);
    const newer = mine ? reconcile(theirs, mine) : theirs;
    if (deletion && deletes(deletion, theirs)) {
      dispute(theirs, deletion, "device");
    } else if (newer) put.expenses.push(newer);
  }

  for (const deletion of file.deletions) {
    const mine = myExpenses.get(deletion.id);
    if (mine) {
      if (!deletes(deletion, mine) || dispute(mine, deletion, "file")) continue;
      removed.push(mine.id);
    }
    if (deletion.deletedAt > (myDeletions.get(deletion.id)?.deletedAt ?? "")) {
      put.deletions.push(deletion);
    }
  }

  const revived = put.expenses
    .map(({ id }) => id)
    .filter((id) => myDeletions.has(id));
  return { put, remove: { expenses: removed, deletions: revived }, disputed };
}
