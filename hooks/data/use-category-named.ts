import { categoryNamed } from "@/libs/categories/categories";
import type { Category } from "@/libs/records";
import { useServices } from "../app/use-services";
import { useCategories } from "./use-overview";

/** Finds the category with a name, or makes one that is yet to be saved. */
export function useCategoryNamed(): (name: string) => Category {
  const { newId, clock } = useServices();
  const categories = useCategories();
  return (name) => categoryNamed(name, categories, newId, clock.now());
}
