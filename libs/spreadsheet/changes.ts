import { categoryFinder, newCategory } from "../categories/categories";
import { newHistory } from "../changes/stamps";
import { groupBy } from "../collections";
import { categoryNameSchema } from "../forms/category";
import type { Category, Expense } from "../records";
import { assertCount, type Changes } from "../repository";
import { foldName } from "../text/fold";
import type { SheetExpense } from "./read-rows";

const namesIn = (expenses: readonly SheetExpense[]): string[] =>
  [...new Set(expenses.map(({ categoryName }) => categoryName))].filter(
    (name) => name !== null,
  );

/** The categories that the device lacks, each once. "Uncategorised" is not one. */
export function newCategoryNames(
  expenses: readonly SheetExpense[],
  known: readonly Category[],
): string[] {
  const find = categoryFinder(known);
  const unknown = namesIn(expenses).filter(
    (name) => !find(name) && categoryNameSchema.safeParse(name).success,
  );
  return [...groupBy(unknown, foldName).values()].map(([first]) => first!);
}

type Target = {
  eventId: string;
  categories: readonly Category[];
  /** Those that the event has already. */
  expenses: readonly Expense[];
};

/** The one write that adds a sheet's rows to an event. */
export function addingSheet(
  rows: readonly SheetExpense[],
  target: Target,
  newId: () => string,
  now: Date,
): Changes {
  const names = newCategoryNames(rows, target.categories);
  if (names.length > 0) {
    assertCount("categories", target.categories.length + names.length);
  }

  const categories = [...target.categories];
  const neighbours = new Set([
    ...target.expenses.map(({ categoryId }) => categoryId),
    ...namesIn(rows)
      .map(categoryFinder(categories))
      .map((category) => category?.id ?? null),
  ]);
  for (const name of names) {
    const id = newId();
    categories.push(newCategory({ id, name }, categories, neighbours, now));
    neighbours.add(id);
  }

  const find = categoryFinder(categories);
  const ids = new Map<string | null, string | undefined>(
    namesIn(rows).map((name) => [name, find(name)?.id]),
  );
  const expenses = rows.map(({ categoryName, ...fields }, index) => ({
    id: newId(),
    eventId: target.eventId,
    ...fields,
    paidMinor: fields.kind === "refund" ? null : fields.paidMinor,
    categoryId: ids.get(categoryName) ?? null,
    // A millisecond apart, so that the rows of a day keep the sheet's order.
    ...newHistory(new Date(now.getTime() - rows.length + index)),
  }));
  return {
    put: { categories: categories.slice(target.categories.length), expenses },
  };
}
