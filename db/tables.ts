import { sql, type SQL } from "drizzle-orm";
import {
  check,
  index,
  integer,
  sqliteTable,
  text,
  type SQLiteColumn,
} from "drizzle-orm/sqlite-core";
import { MAX_AMOUNT_MINOR, MAX_LENGTH } from "@/libs/limits";
import { DEFAULT_SETTINGS, EVENT_TYPES } from "@/libs/records";

// After a change here, `npm run db:generate` writes the next migration.

function between(value: SQL | SQLiteColumn, low: number, high: number): SQL {
  return sql`${value} BETWEEN ${sql.raw(`${low} AND ${high}`)}`;
}

function hasLength(column: SQLiteColumn, low: number, high: number): SQL {
  return between(sql`length(${column})`, low, high);
}

function isAmount(column: SQLiteColumn, least: number): SQL {
  return sql`typeof(${column}) = 'integer' AND ${between(column, least, MAX_AMOUNT_MINOR)}`;
}

export const categories = sqliteTable(
  "categories",
  {
    id: text().primaryKey(),
    // SQLite folds only ASCII, so uniqueness without regard to case is the app's rule.
    name: text().notNull().unique(),
    colour: text().notNull(),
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
    date: text(),
    note: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  ({ name, type, budgetMinor, note }) => [
    check("event_name", hasLength(name, 1, MAX_LENGTH.name)),
    check("event_type", sql`${type} IN ${[...EVENT_TYPES]}`.inlineParams()),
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
    categoryId: text().references(() => categories.id, {
      onDelete: "set null",
    }),
    date: text().notNull(),
    note: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  ({ eventId, categoryId, name, amountMinor, note }) => [
    index("expenses_by_event").on(eventId),
    index("expenses_by_category").on(categoryId),
    check("expense_name", hasLength(name, 1, MAX_LENGTH.name)),
    check("expense_amount", isAmount(amountMinor, 1)),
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

export const RECORD_TABLES = { categories, events, expenses, deletions };
