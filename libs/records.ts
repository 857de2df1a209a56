import * as z from "zod";
import type { Instant } from "./instants";
import { MAX_AMOUNT_MINOR, MAX_LENGTH } from "./limits";
import { fitsLength } from "./text/characters";
import { foldCase } from "./text/fold";

// Forms and imports share these schemas, so whatever the app saves it can import.

export const SCHEMA_VERSION = 1;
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
} as const;

export const RESERVED_NAME = "That name is kept for expenses with no category";

// With the u flag, the surrogate range matches only a half that stands alone.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const CANONICAL_INSTANT = /^\d{4}-.{14}\.\d{3}Z$/;

function text(max: number): z.ZodString {
  return z
    .string("Must be text")
    .trim()
    .refine((value) => fitsLength(value, max), `Use ${max} characters or fewer`)
    .refine(
      (value) => !UNSTORABLE.test(value),
      "Remove the character that cannot be saved",
    );
}

function minorUnits(least: number, tooSmall: string): z.ZodInt {
  return z
    .int("Must be a whole number of cents")
    .min(least, tooSmall)
    .max(MAX_AMOUNT_MINOR, "Is above the maximum");
}

const id = z.guid("Must be a UUID").toLowerCase();
const day = z.iso.date("Must be a real date, written YYYY-MM-DD");
const name = text(MAX_LENGTH.name).min(1, "Enter a name");

export const noteSchema = text(MAX_LENGTH.note).transform(
  (value) => value || null,
);

export const instantSchema = z
  .string("Must be text")
  // SQL tools write a space for the T, and some leave the colon out of the offset.
  .overwrite((value) =>
    value.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"),
  )
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: "Must be an ISO date and time with a time zone",
    }),
  )
  .overwrite((value) =>
    CANONICAL_INSTANT.test(value) ? value : new Date(value).toISOString(),
  )
  .regex(CANONICAL_INSTANT, "Must be within the years 0000 to 9999");

export const currencySymbolSchema = text(MAX_LENGTH.currencySymbol).refine(
  (value) => !/\p{Nd}|^[\s.,'’+−-]+$/u.test(value),
  "Use a sign or letters, so that it cannot be read as part of an amount",
);

export const eventSchema = z.object({
  id,
  name,
  type: z.enum(EVENT_TYPES, `Must be one of ${EVENT_TYPES.join(", ")}`),
  budgetMinor: minorUnits(0, "Cannot be negative"),
  date: day.nullable().default(null),
  note: noteSchema.nullable().default(null),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const expenseSchema = z.object({
  id,
  eventId: id,
  name,
  amountMinor: minorUnits(1, "Must be above zero"),
  categoryId: id.nullable().default(null),
  date: day,
  note: noteSchema.nullable().default(null),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const categorySchema = z.object({
  id,
  name: text(MAX_LENGTH.categoryName)
    .min(1, "Enter a name")
    .refine(
      (value) => foldCase(value) !== foldCase(UNCATEGORISED.name),
      RESERVED_NAME,
    ),
  colour: z
    .string("Must be text")
    .regex(/^#([\da-f]{3}){1,2}$/i, "Must be a hex colour"),
  createdAt: instantSchema,
});

/** What is left of a deleted expense. `id` is the expense's. */
export const deletionSchema = z.object({
  id,
  eventId: id,
  deletedAt: instantSchema,
});

export type EventType = (typeof EVENT_TYPES)[number];
export type BudgetEvent = z.output<typeof eventSchema>;
export type Expense = z.output<typeof expenseSchema>;
export type Category = z.output<typeof categorySchema>;
export type Deletion = z.output<typeof deletionSchema>;

export type Records = {
  categories: Category[];
  events: BudgetEvent[];
  expenses: Expense[];
  deletions: Deletion[];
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
