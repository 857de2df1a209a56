import * as z from "zod";
import { findByName } from "./categories";
import type { Day } from "./days";
import { MAX_AMOUNT_MINOR } from "./limits";
import type { Money } from "./money";
import type { AmountFault } from "./parse-amount";
import {
  categoryRules,
  currencySymbolRules,
  eventRules,
  expenseRules,
  noteRules,
  type BudgetEvent,
  type Category,
  type Expense,
} from "./records";
import { filterRules, type Filter } from "./view/filter";

// A form's rules turn what is typed (its Input) into what is stored (its Fields).
// Keys stand in the order of the screen, so the first fault is the topmost.

/** `Fields` as a form holds it, with `Keys` as typed text. */
type Typed<Fields, Keys extends keyof Fields> = Omit<Fields, Keys> &
  Record<Keys, string>;

export type EventFields = Pick<
  BudgetEvent,
  "name" | "type" | "budgetMinor" | "date" | "note"
>;
export type EventInput = Typed<EventFields, "budgetMinor" | "note">;

export type ExpenseFields = Omit<
  Expense,
  "eventId" | "createdAt" | "updatedAt"
> & {
  /** The name under "New category". Null while that field is closed. */
  newCategory: string | null;
};
export type ExpenseInput = Typed<ExpenseFields, "amountMinor" | "note">;

export type CategoryFields = Pick<Category, "name" | "colour">;
export type FilterInput = Typed<Filter, "minMinor" | "maxMinor">;

const NOT_ABOVE_ZERO = "Enter an amount above zero";

/** A typed amount in minor units, or null if the field is empty. */
function typedAmount(
  money: Money,
  negative = "An amount cannot be negative",
): z.ZodType<number | null, string> {
  const messages: Record<Exclude<AmountFault, "missing">, string> = {
    negative,
    "not-an-amount": `That is not an amount. Type it like ${money.formatBare(1250_50)}`,
    "too-precise": "Use no more than 2 decimals",
    "too-large": `The maximum is ${money.formatBare(MAX_AMOUNT_MINOR)}`,
  };
  return z.string().transform((typed, context) => {
    const amount = money.parse(typed);
    if ("minor" in amount) return amount.minor;
    if (amount.fault !== "missing") context.addIssue(messages[amount.fault]);
    return null;
  });
}

export function eventFormRules(
  money: Money,
): z.ZodType<EventFields, EventInput> {
  const { name, type, date } = eventRules.shape;
  return z.object({
    name,
    type,
    budgetMinor: typedAmount(money).transform((minor) => minor ?? 0),
    date: date.unwrap(),
    note: noteRules,
  });
}

export function expenseFormRules(
  money: Money,
): z.ZodType<ExpenseFields, ExpenseInput> {
  const { id, name, categoryId, date } = expenseRules.shape;
  return z.object({
    id,
    name,
    amountMinor: typedAmount(money, NOT_ABOVE_ZERO).pipe(
      z.number("Enter an amount").positive(NOT_ABOVE_ZERO),
    ),
    categoryId: categoryId.unwrap(),
    newCategory: z
      .string()
      .nullable()
      .transform((typed) => typed?.trim() || null)
      .pipe(categoryRules.shape.name.nullable()),
    date,
    note: noteRules,
  });
}

export function categoryFormRules(
  others: readonly Category[],
): z.ZodType<CategoryFields, CategoryFields> {
  const { name, colour } = categoryRules.shape;
  return z.object({
    name: name.refine(
      (typed) => !findByName(others, typed),
      "A category with this name already exists",
    ),
    colour,
  });
}

export const currencyFormRules = z.object({
  currencySymbol: currencySymbolRules,
});

function inOrder<T extends Day | number>(
  low: T | null,
  high: T | null,
): boolean {
  return low === null || high === null || low <= high;
}

export function filterFormRules(money: Money): z.ZodType<Filter, FilterInput> {
  return filterRules
    .extend({ minMinor: typedAmount(money), maxMinor: typedAmount(money) })
    .refine(({ from, to }) => inOrder(from, to), {
      path: ["to"],
      error: "The end date is before the start date",
    })
    .refine(({ minMinor, maxMinor }) => inOrder(minMinor, maxMinor), {
      path: ["maxMinor"],
      error: "The maximum is below the minimum",
    });
}
