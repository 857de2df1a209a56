import { ascending } from "./collections";
import { AppError } from "./errors";
import type { Instant } from "./instants";
import { MAX_RECORDS } from "./limits";
import type { Totals } from "./money/event-totals";
import type { OnProgress } from "./progress";
import type {
  BudgetEvent,
  Category,
  CategoryBudget,
  Expense,
  Records,
  Settings,
} from "./records";
import { formatCount } from "./text/words";

/** Parents come before their children, which is the order to write them in. */
export const RECORD_KINDS = [
  "categories",
  "events",
  "expenses",
  "deletions",
  "categoryBudgets",
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export type EventSummary = BudgetEvent &
  Totals & {
    /** The latest change to the event or its expenses, deletions included. */
    lastUsedAt: Instant;
  };

export function byLastUse(a: EventSummary, b: EventSummary): number {
  return ascending(b.lastUsedAt, a.lastUsedAt) || ascending(a.id, b.id);
}

/** Everything that the screens need, short of the expenses themselves. */
export type Overview = {
  settings: Settings;
  /** The most recently used first, then by id. */
  events: EventSummary[];
  /** In the order that they were added. */
  categories: Category[];
  categoryBudgets: CategoryBudget[];
};

/** One write. Its parts apply in the order that they are declared here. */
export type Changes = {
  /** Removes every record. The settings stay. */
  clear?: boolean;
  /** By key. An event takes along all that is its own. A category takes its budgets, and leaves its expenses uncategorised. */
  remove?: Partial<Record<RecordKind, string[]>>;
  /** Adds each record, or overwrites the one that has its key. */
  put?: Partial<Records>;
  settings?: Partial<Settings>;
};

export type ChangeCount = { count: number; oldestAt: Instant | null };

export interface Repository {
  overview(): Promise<Overview>;
  expensesOf(eventId: string): Promise<Expense[]>;
  /** The number of expenses, by category id. Unused categories are absent. */
  categoryUse(): Promise<Record<string, number>>;
  /** The last to be added, of all events. */
  latestExpenses(limit: number): Promise<Expense[]>;
  /** All of them, or one event's with every category. */
  records(eventId?: string): Promise<Records>;
  /** How many expenses have been added, edited or deleted after an instant, and when the first was. */
  changesSince(instant: Instant | null): Promise<ChangeCount>;
  /** Applies all of the changes, or rejects with an `AppError` and applies none. */
  write(changes: Changes, onProgress?: OnProgress): Promise<void>;
}

/** What tells a record from the others of its kind. */
export function keyOf(record: { id: string } | CategoryBudget): string {
  return "id" in record ? record.id : `${record.eventId} ${record.categoryId}`;
}

/** Whether a write removes this record by name, or along with all the others. */
export function removes(
  { clear, remove }: Changes,
  kind: RecordKind,
  id: string,
): boolean {
  return Boolean(clear || remove?.[kind]?.includes(id));
}

export function countRecords(
  records: Partial<Record<RecordKind, unknown[]>>,
): number {
  return RECORD_KINDS.reduce(
    (count, kind) => count + (records[kind]?.length ?? 0),
    0,
  );
}

export function changesRecords({
  clear,
  remove = {},
  put = {},
}: Changes): boolean {
  return Boolean(clear) || countRecords(remove) + countRecords(put) > 0;
}

export function tooMany(kind: RecordKind): AppError {
  const noun = kind === "deletions" ? "notes of deleted expenses" : kind;
  return new AppError("too-many", {
    title: `Bunting holds up to ${formatCount(MAX_RECORDS[kind])} ${noun}`,
  });
}

export function assertCount(kind: RecordKind, count: number): void {
  if (count > MAX_RECORDS[kind]) throw tooMany(kind);
}
