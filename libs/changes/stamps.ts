import { latest, stampAfter, type Instant } from "../instants";
import {
  EVENT_FIELDS,
  EXPENSE_FIELDS,
  type BudgetEvent,
  type Deletion,
  type EventFields,
  type Expense,
  type ExpenseFields,
} from "../records";

type Stamped = BudgetEvent | Expense;
type History = Pick<Stamped, "createdAt" | "updatedAt" | "stamps">;
type FieldStamps = Record<string, Instant>;

type FieldOf<T> = keyof T & (keyof EventFields | keyof ExpenseFields);

export function fieldsOf<T extends Stamped>(record: T): FieldOf<T>[] {
  const fields = "eventId" in record ? EXPENSE_FIELDS : EVENT_FIELDS;
  return fields as FieldOf<T>[];
}

export function changedFields<T extends Stamped>(
  before: T,
  after: T,
): FieldOf<T>[] {
  return fieldsOf(before).filter((field) => before[field] !== after[field]);
}

/**
 * When each field last changed. Stamps that do not end at `updatedAt` were left behind
 * by another program's edit, and then every field counts as changed at that time.
 */
export function fieldStampsOf(record: Stamped): FieldStamps {
  const { stamps, createdAt, updatedAt } = record;
  const trusted = stamps && latest(Object.values(stamps)) === updatedAt;
  return Object.fromEntries(
    fieldsOf(record).map((field) => [
      field,
      trusted ? (stamps[field] ?? createdAt) : updatedAt,
    ]),
  );
}

/** The reverse of `fieldStampsOf`. It leaves out the fields that are as they were created. */
export function historyOf(
  fieldStamps: FieldStamps,
  createdAt: Instant,
  updatedAt: Instant,
): History {
  const entries = Object.entries(fieldStamps);
  if (entries.every(([, stamp]) => stamp === updatedAt)) {
    return { createdAt, updatedAt, stamps: null };
  }
  const stamps = Object.fromEntries(
    entries.filter(([, stamp]) => stamp !== createdAt),
  );
  if (latest(Object.values(stamps)) !== updatedAt) stamps.kept = updatedAt;
  return { createdAt, updatedAt, stamps };
}

export function newHistory(now: Date): History {
  const instant = now.toISOString();
  return { createdAt: instant, updatedAt: instant, stamps: null };
}

/** Stamps only the fields that really change, so that the others cannot beat a co-organiser's edits. */
export function edited<T extends Stamped>(
  record: T,
  edits: NoInfer<Partial<T>>,
  now: Date,
): T {
  const next = { ...record, ...edits };
  const changed = changedFields(record, next);
  if (changed.length === 0) return record;

  const stamp = stampAfter(record.updatedAt, now);
  const stamps = fieldStampsOf(record);
  for (const field of changed) stamps[field] = stamp;
  return { ...next, ...historyOf(stamps, record.createdAt, stamp) };
}

/** An expense that outlives its deletion, with none of its fields counting as changed. */
export function keptAfter(
  expense: Expense,
  { deletedAt }: Deletion,
  now: Date,
): Expense {
  const stamp = stampAfter(deletedAt, now);
  return {
    ...expense,
    ...historyOf(fieldStampsOf(expense), expense.createdAt, stamp),
  };
}
