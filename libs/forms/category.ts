import * as z from "zod";
import { categoryFinder } from "../categories/categories";
import {
  categorySchema,
  RESERVED_NAME,
  UNCATEGORISED,
  type Category,
} from "../records";
import { foldName } from "../text/fold";
import { typedName } from "./typed";

export type CategoryFields = Pick<Category, "name" | "colour" | "icon">;

export const categoryNameSchema = typedName(categorySchema.shape.name).refine(
  (name) => foldName(name) !== foldName(UNCATEGORISED.name),
  RESERVED_NAME,
);

/** The name under "New category" in another form. Null while that field is closed or empty. */
export const newCategorySchema = z
  .string()
  .nullable()
  .transform((typed) => typed?.trim() || null)
  .pipe(categoryNameSchema.nullable());

export function categoryFormSchema(
  category: Category,
  categories: readonly Category[],
): z.ZodType<CategoryFields, CategoryFields> {
  const otherNamed = categoryFinder(
    categories.filter(({ id }) => id !== category.id),
  );
  return z.object({
    name: categoryNameSchema.refine(
      (name) => name === category.name || !otherNamed(name),
      "A category with this name already exists",
    ),
    colour: categorySchema.shape.colour,
    icon: categorySchema.shape.icon.unwrap(),
  });
}
