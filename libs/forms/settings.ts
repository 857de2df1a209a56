import * as z from "zod";
import { findByName } from "../categories";
import {
  categorySchema,
  currencySymbolSchema,
  type Category,
} from "../records";

export type CategoryFields = Pick<Category, "name" | "colour">;

export function categoryFormSchema(
  others: readonly Category[],
): z.ZodType<CategoryFields, CategoryFields> {
  const { name, colour } = categorySchema.shape;
  return z.object({
    name: name.refine(
      (typed) => !findByName(others, typed),
      "A category with this name already exists",
    ),
    colour,
  });
}

export const currencyFormSchema = z.object({
  currencySymbol: currencySymbolSchema,
});
