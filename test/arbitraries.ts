import * as fc from "fast-check";
import { MAX_AMOUNT_MINOR } from "@/libs/limits";
import { EVENT_TYPES } from "@/libs/records";
import { aCategory, EVENT_ID, uuid } from "./builders";

const text = (maxLength) =>
  fc
    .oneof(
      fc.string({ unit: "binary", maxLength }),
      fc.string({ maxLength }),
      fc.constantFrom("Cake", "12", "null", "[1]"),
    )
    .map((value) => value.replaceAll("\0", "").trim() || "x");
const instant = fc
  .integer({ min: 0, max: 20 })
  .map((step) => new Date(1.8e12 + step * 500).toISOString());
const day = fc.integer({ min: 10, max: 28 }).map((date) => `2027-02-${date}`);
const id = fc.uuid({ version: 4 });

export const CATEGORIES = ["Venue", "Décor", "婚礼"].map((name, index) =>
  aCategory({ id: uuid(100 + index), name }),
);

export const anyAmount = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });

const dated = {
  name: text(60),
  note: fc.option(text(500)),
  createdAt: instant,
  updatedAt: instant,
  stamps: fc.option(
    instant.map((note) => ({ note })),
    { freq: 2 },
  ),
};
const record = (fields) => fc.record(fields, { noNullPrototype: true });

export const anyExpenses = fc.uniqueArray(
  record({
    ...dated,
    id,
    eventId: fc.constant(EVENT_ID),
    date: day,
    amountMinor: fc.oneof(anyAmount, fc.constant(500)),
    kind: fc.constantFrom("expense", "expense", "refund"),
    paidMinor: fc.oneof(fc.constantFrom(null, 0, 200, 500), anyAmount),
    dueDate: fc.option(day, { freq: 2 }),
    categoryId: fc.constantFrom(
      null,
      ...CATEGORIES.map((category) => category.id),
    ),
  }),
  { selector: (expense) => expense.id, maxLength: 25 },
);

export const anyRecords = record({
  categories: fc.constant(CATEGORIES),
  events: fc.tuple(
    record({
      ...dated,
      id: fc.constant(EVENT_ID),
      type: fc.constantFrom(...EVENT_TYPES),
      budgetMinor: fc.oneof(anyAmount, fc.constant(0)),
      currencySymbol: fc.constantFrom("$", "¥", "CHF", ""),
      date: fc.option(day),
      days: fc.option(fc.integer({ min: 2, max: 366 })),
    }),
  ),
  expenses: anyExpenses,
  categoryBudgets: fc.uniqueArray(
    record({
      eventId: fc.constant(EVENT_ID),
      categoryId: fc.constantFrom(...CATEGORIES.map((category) => category.id)),
      amountMinor: fc.oneof(anyAmount, fc.constant(0)),
      updatedAt: instant,
    }),
    { selector: (budget) => budget.categoryId },
  ),
  deletions: fc.array(
    record({
      id: fc.constant(uuid(9)),
      eventId: fc.constant(EVENT_ID),
      deletedAt: instant,
    }),
    { maxLength: 1 },
  ),
});

export const anyFilter = record({
  text: fc.constantFrom("", "", "cake"),
  categoryIds: fc.subarray(CATEGORIES.map((category) => category.id)),
  includeUncategorised: fc.boolean(),
  from: fc.option(day, { freq: 2 }),
  to: fc.option(day, { freq: 2 }),
  minMinor: fc.constantFrom(null, 500),
  maxMinor: fc.oneof(fc.constantFrom(null, 500), anyAmount),
});
