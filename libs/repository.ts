import { AppError } from "./errors";
import type { Instant } from "./instants";
import { MAX_EXPENSES } from "./limits";
import type { OnProgress } from "./progress";
import type {
  BudgetEvent,
  Category,
  Expense,
  Records,
  Settings,
} from "./records";

/** Parents come before their children, which is the order to write them in. */
export const RECORD_KINDS = [
  "categories",
  "events",
  "expenses",
  "deletions",
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export type EventSummary = BudgetEvent & {
  spentMinor: number;
  expenseCount: number;
  /** The latest change to the event or its expenses, deletions included. */
  lastUsedAt: Instant;
};

/** Everything that the screens need, short of the expenses themselves. */
export type Overview = {
  settings: Settings;
  /** The most recently used first, then by id. */
  events: EventSummary[];
  /** In the order that they were added. */
  categories: Category[];
  /** The number of expenses, by category id. Unused categories are absent. */
  categoryUse: Record<string, number>;
};

/** One write. Its parts apply in the order that they are declared here. */
export type Changes = {
  /** Removes every record. The settings stay. */
  clear?: boolean;
  /** An event takes its expenses and deletions along. A category leaves its expenses uncategorised. */
  remove?: Partial<Record<RecordKind, string[]>>;
  /** Adds each record, or overwrites the one that has its id. */
  put?: Partial<Records>;
  settings?: Partial<Settings>;
};

export interface Repository {
  overview(): Promise<Overview>;
  expensesOf(eventId: string): Promise<Expense[]>;
  /** Of all events, the most recently changed first. */
  latestExpenses(limit: number): Promise<Expense[]>;
  records(): Promise<Records>;
  /** Applies all of the changes, or rejects with an `AppError` and applies none. */
  write(changes: Changes, onProgress?: OnProgress): Promise<void>;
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

export function assertExpenseCount(count: number): void {
  if (count > MAX_EXPENSES) throw new AppError("too-many-expenses");
}
