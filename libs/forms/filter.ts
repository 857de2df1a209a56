import type * as z from "zod";
import type { Day } from "../days";
import type { Money } from "../money/money";
import type { Category } from "../records";
import { filterSchema, withKnownCategories, type Filter } from "../view/filter";
import { asTyped, typedAmount, type Typed } from "./typed";

type FilterInput = Typed<Filter, "minMinor" | "maxMinor">;

function inOrder<T extends Day | number>(
  low: T | null,
  high: T | null,
): boolean {
  return low === null || high === null || low <= high;
}

export function filterFormSchema(
  money: Money,
  categories: readonly Category[],
): z.ZodType<Filter, FilterInput> {
  return filterSchema
    .extend({ minMinor: typedAmount(money), maxMinor: typedAmount(money) })
    .refine(({ from, to }) => inOrder(from, to), {
      path: ["to"],
      error: "The end date is before the start date",
    })
    .refine(({ minMinor, maxMinor }) => inOrder(minMinor, maxMinor), {
      path: ["maxMinor"],
      error: "The maximum is below the minimum",
    })
    .transform((filter) => withKnownCategories(filter, categories));
}

export function filterInput(filter: Filter, money: Money): FilterInput {
  return {
    ...filter,
    minMinor: asTyped(filter.minMinor, money),
    maxMinor: asTyped(filter.maxMinor, money),
  };
}
