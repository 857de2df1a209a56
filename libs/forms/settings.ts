import * as z from "zod";
import { findByName } from "../categories";
import { categoryRules, currencySymbolRules, type Category } from "../records";

export type CategoryFields = Pick<Category, "name" | "colour">;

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
