import * as z from "zod";
import type { Day } from "../days";
import type { Category, Expense } from "../records";
import { containing } from "./search";

export const filterSchema = z.object({
  text: z.string().trim(),
  categoryIds: z.array(z.string()),
  includeUncategorised: z.boolean(),
  from: z.iso.date().nullable(),
  to: z.iso.date().nullable(),
  minMinor: z.int().nonnegative().nullable(),
  maxMinor: z.int().nonnegative().nullable(),
});

export type Filter = z.output<typeof filterSchema>;
type CategoryChoice = Pick<Filter, "categoryIds" | "includeUncategorised">;

export const NO_FILTER: Filter = {
  text: "",
  categoryIds: [],
  includeUncategorised: false,
  from: null,
  to: null,
  minMinor: null,
  maxMinor: null,
};

/** The chosen categories as one list, in which null stands for Uncategorised. */
export function chosenIn({
  categoryIds,
  includeUncategorised,
}: CategoryChoice): (string | null)[] {
  return includeUncategorised ? [...categoryIds, null] : categoryIds;
}

/** The reverse of `chosenIn`. */
export function choiceOf(ids: (string | null)[]): CategoryChoice {
  return {
    categoryIds: ids.filter((id) => id !== null),
    includeUncategorised: ids.includes(null),
  };
}

/** Leaves out categories that have been deleted. No chip shows them, so they would hide rows unseen. */
export function withKnownCategories(
  filter: Filter,
  categories: readonly Category[],
): Filter {
  const categoryIds = filter.categoryIds.filter((chosen) =>
    categories.some(({ id }) => id === chosen),
  );
  return categoryIds.length < filter.categoryIds.length
    ? { ...filter, categoryIds }
    : filter;
}

/** One each for categories, dates, amounts and text. */
export function countFilters(filter: Filter): number {
  return [
    chosenIn(filter).length > 0,
    filter.from !== null || filter.to !== null,
    filter.minMinor !== null || filter.maxMinor !== null,
    filter.text.trim() !== "",
  ].filter(Boolean).length;
}

function within<T extends Day | number>(
  value: T,
  low: T | null,
  high: T | null,
): boolean {
  return (low === null || value >= low) && (high === null || value <= high);
}

export function applyFilter(
  expenses: readonly Expense[],
  filter: Filter,
): readonly Expense[] {
  if (countFilters(filter) === 0) return expenses;

  const categories = new Set(chosenIn(filter));
  const hasText = containing(filter.text);
  return expenses.filter(
    (expense) =>
      (categories.size === 0 || categories.has(expense.categoryId)) &&
      within(expense.date, filter.from, filter.to) &&
      within(expense.amountMinor, filter.minMinor, filter.maxMinor) &&
      hasText(expense),
  );
}
