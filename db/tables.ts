import { sql, type SQL } from "drizzle-orm";
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  type SQLiteColumn,
} from "drizzle-orm/sqlite-core";
import { CATEGORY_ICONS } from "@/libs/categories/icons";
import type { Instant } from "@/libs/instants";
import { MAX_AMOUNT_MINOR, MAX_EVENT_DAYS, MAX_LENGTH } from "@/libs/limits";
import { DEFAULT_SETTINGS, EVENT_TYPES, EXPENSE_KINDS } from "@/libs/records";

// After a change here, `npm run db:generate` drafts the next migration. Read
// "Changing the schema" in docs/architecture.md before trusting the draft.

function between(value: SQL | SQLiteColumn, low: number, high: number): SQL {
  return sql`${value} BETWEEN ${sql.raw(`${low} AND ${high}`)}`;
}

function hasLength(column: SQLiteColumn, low: number, high: number): SQL {
  return between(sql`length(${column})`, low, high);
}

function isAmount(column: SQLiteColumn, least: number): SQL {
  return sql`typeof(${column}) = 'integer' AND ${between(column, least, MAX_AMOUNT_MINOR)}`;
}

function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} IN ${[...values]}`.inlineParams();
}

type Stamps = Record<string, Instant>;

export const categories = sqliteTable(
  "categories",
  {
    id: text().primaryKey(),
    // SQLite folds only ASCII, so uniqueness without regard to case is the app's rule.
    name: text().notNull().unique(),
    colour: text().notNull(),
    icon: text({ enum: CATEGORY_ICONS }),
    createdAt: text().notNull(),
  },
  ({ name }) => [
    check("category_name", hasLength(name, 1, MAX_LENGTH.categoryName)),
  ],
);

export const events = sqliteTable(
  "events",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    type: text({ enum: EVENT_TYPES }).notNull(),
    budgetMinor: integer().notNull(),
    currencySymbol: text().notNull().default(DEFAULT_SETTINGS.currencySymbol),
    date: text(),
    days: integer(),
    note: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    stamps: text({ mode: "json" }).$type<Stamps>(),
  },
  ({ name, type, budgetMinor, currencySymbol, days, note }) => [
    check("event_name", hasLength(name, 1, MAX_LENGTH.name)),
    check("event_type", isOneOf(type, EVENT_TYPES)),
    check(
      "event_symbol",
      hasLength(currencySymbol, 0, MAX_LENGTH.currencySymbol),
    ),
    check("event_days", between(days, 2, MAX_EVENT_DAYS)),
    check("event_budget", isAmount(budgetMinor, 0)),
    check("event_note", hasLength(note, 0, MAX_LENGTH.note)),
  ],
);

export const expenses = sqliteTable(
  "expenses",
  {
    id: text().primaryKey(),
    eventId: text()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    name: text().notNull(),
    amountMinor: integer().notNull(),
    kind: text({ enum: EXPENSE_KINDS }).notNull().default("expense"),
    paidMinor: integer(),
    dueDate: text(),
    categoryId: text().references(() => categories.id, {
      onDelete: "set null",
    }),
    date: text().notNull(),
    note: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    stamps: text({ mode: "json" }).$type<Stamps>(),
  },
  ({
    eventId,
    categoryId,
    name,
    amountMinor,
    kind,
    paidMinor,
    dueDate,
    date,
    note,
    updatedAt,
  }) => [
    index("expenses_by_event").on(eventId),
    index("expenses_by_category").on(categoryId),
    // With these two, the overview adds up without reading a name or a note.
    index("expenses_by_day").on(eventId, date, kind, amountMinor, updatedAt),
    index("expenses_unpaid")
      .on(eventId, dueDate, kind, amountMinor, paidMinor)
      .where(sql`paidMinor < amountMinor`),
    check("expense_name", hasLength(name, 1, MAX_LENGTH.name)),
    check("expense_amount", isAmount(amountMinor, 1)),
    check("expense_kind", isOneOf(kind, EXPENSE_KINDS)),
    check(
      "expense_paid",
      sql`${paidMinor} IS NULL OR ${isAmount(paidMinor, 0)}`,
    ),
    check("expense_note", hasLength(note, 0, MAX_LENGTH.note)),
  ],
);

export const deletions = sqliteTable(
  "deletions",
  {
    id: text().primaryKey(),
    eventId: text()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    deletedAt: text().notNull(),
  },
  ({ eventId, deletedAt }) => [
    index("deletions_by_event").on(eventId, deletedAt),
  ],
);

export const categoryBudgets = sqliteTable(
  "categoryBudgets",
  {
    eventId: text()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    categoryId: text()
      .notNull()
      .references(() => categories.id, { onDelete: "cascade" }),
    amountMinor: integer().notNull(),
    updatedAt: text().notNull(),
  },
  ({ eventId, categoryId, amountMinor }) => [
    primaryKey({ columns: [eventId, categoryId] }),
    index("budgets_by_category").on(categoryId),
    check("budget_amount", isAmount(amountMinor, 0)),
  ],
);

export const settings = sqliteTable(
  "settings",
  {
    id: integer().primaryKey(),
    currencySymbol: text().notNull().default(DEFAULT_SETTINGS.currencySymbol),
    pinHash: text(),
    pinSalt: text(),
    failedAttempts: integer().notNull().default(0),
    lockUntil: text(),
    lastBackgroundAt: text(),
    schemaVersion: integer().notNull(),
  },
  ({ id, currencySymbol }) => [
    check("settings_single_row", sql`${id} = 1`),
    check(
      "settings_symbol",
      hasLength(currencySymbol, 0, MAX_LENGTH.currencySymbol),
    ),
  ],
);

export const RECORD_TABLES = {
  categories,
  events,
  expenses,
  deletions,
  categoryBudgets,
};
