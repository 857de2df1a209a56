import * as z from "zod";
import { CATEGORY_ICONS } from "./categories/icons";
import type { Instant } from "./instants";
import { MAX_EVENT_DAYS, MAX_LENGTH } from "./limits";
import { foldCase } from "./text/fold";
import {
  currencySymbolSchema,
  daySchema,
  idSchema,
  instantSchema,
  minorUnitsSchema,
  nameSchema,
  noteSchema,
  textSchema,
} from "./values";

// Forms and imports share these schemas, so whatever the app saves it can import.

export const SCHEMA_VERSION = 2;
export const EXPENSE_KINDS = ["expense", "refund"] as const;
export const EVENT_TYPES = [
  "wedding",
  "trip",
  "party",
  "gathering",
  "other",
] as const;
export const UNCATEGORISED = {
  id: null,
  name: "Uncategorised",
  colour: "#8E8E93",
  icon: null,
} as const;

export const RESERVED_NAME = "That name is kept for expenses with no category";

// No rule ties two fields together, so any mix of two valid records is valid.

const eventFields = z.object({
  name: nameSchema,
  type: z.enum(EVENT_TYPES, `Must be one of ${EVENT_TYPES.join(", ")}`),
  budgetMinor: minorUnitsSchema(0),
  currencySymbol: currencySymbolSchema,
  date: daySchema.nullable().default(null),
  days: z
    .int("Must be a whole number")
    .min(2, "Must be 2 or more")
    .max(MAX_EVENT_DAYS, `Must be ${MAX_EVENT_DAYS} or fewer`)
    .nullable()
    .default(null),
  note: noteSchema.nullable().default(null),
});

const expenseFields = z.object({
  name: nameSchema,
  amountMinor: minorUnitsSchema(1),
  kind: z
    .enum(EXPENSE_KINDS, "Must be expense or refund")
    .nullish()
    .transform((kind) => kind ?? "expense"),
  /** Null, or at least the amount, means paid in full. */
  paidMinor: minorUnitsSchema(0).nullable().default(null),
  dueDate: daySchema.nullable().default(null),
  categoryId: idSchema.nullable().default(null),
  date: daySchema,
  note: noteSchema.nullable().default(null),
});

/** What a person can change. Each of these is stamped, and merges, on its own. */
export type EventFields = z.output<typeof eventFields>;
export type ExpenseFields = z.output<typeof expenseFields>;
export const EVENT_FIELDS = eventFields.keyof().options;
export const EXPENSE_FIELDS = expenseFields.keyof().options;

const history = {
  createdAt: instantSchema,
  updatedAt: instantSchema,
  stamps: z
    .record(z.string(), instantSchema, "Must give a time for each part")
    .nullable()
    .default(null),
};

export const eventSchema = z.object({
  id: idSchema,
  ...eventFields.shape,
  ...history,
});

export const expenseSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  ...expenseFields.shape,
  ...history,
});

export const categorySchema = z.object({
  id: idSchema,
  name: textSchema(MAX_LENGTH.categoryName)
    .min(1, "Enter a name")
    .refine(
      (value) => foldCase(value) !== foldCase(UNCATEGORISED.name),
      RESERVED_NAME,
    ),
  colour: z
    .string("Must be text")
    .regex(/^#([\da-f]{3}){1,2}$/i, "Must be written like #2F7DE1"),
  icon: z.enum(CATEGORY_ICONS).nullable().catch(null),
  createdAt: instantSchema,
});

/** What is left of a deleted expense. `id` is the expense's. */
export const deletionSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  deletedAt: instantSchema,
});

/** An amount of 0 is a budget that was cleared, which a merge must be able to pass on. */
export const categoryBudgetSchema = z.object({
  eventId: idSchema,
  categoryId: idSchema,
  amountMinor: minorUnitsSchema(0),
  updatedAt: instantSchema,
});

export type EventType = (typeof EVENT_TYPES)[number];
export type BudgetEvent = z.output<typeof eventSchema>;
export type Expense = z.output<typeof expenseSchema>;
export type Category = z.output<typeof categorySchema>;
export type Deletion = z.output<typeof deletionSchema>;
export type CategoryBudget = z.output<typeof categoryBudgetSchema>;

export type Records = {
  categories: Category[];
  events: BudgetEvent[];
  expenses: Expense[];
  deletions: Deletion[];
  categoryBudgets: CategoryBudget[];
};

export type LockSettings = {
  pinHash: string | null;
  pinSalt: string | null;
  failedAttempts: number;
  lockUntil: Instant | null;
  lastBackgroundAt: Instant | null;
};

export type Settings = LockSettings & {
  currencySymbol: string;
  schemaVersion: number;
};

export const NO_PIN: LockSettings = {
  pinHash: null,
  pinSalt: null,
  failedAttempts: 0,
  lockUntil: null,
  lastBackgroundAt: null,
};

export const DEFAULT_SETTINGS: Settings = {
  ...NO_PIN,
  currencySymbol: "$",
  schemaVersion: SCHEMA_VERSION,
};
