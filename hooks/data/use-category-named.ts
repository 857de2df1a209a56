import { useQueryClient } from "@tanstack/react-query";
import { budgetsIn } from "@/libs/categories/budgets";
import { categoryFinder, newCategory } from "@/libs/categories/categories";
import type { Category } from "@/libs/records";
import type { EventExpenses } from "@/libs/view/expense-list";
import { expenseListQuery } from "@/state/queries";
import { useServices } from "../app/use-services";
import { useCategories, useCategoryBudgets } from "./use-overview";

/** Finds the category with a name, or makes one that is yet to be saved, in a colour that suits an event. */
export function useCategoryNamed(): (
  name: string,
  eventId?: string,
) => Category {
  const services = useServices();
  const cache = useQueryClient();
  const categories = useCategories();
  const budgets = useCategoryBudgets();

  return (name, eventId = "") => {
    const list = cache.getQueryData<EventExpenses>(
      expenseListQuery(services, eventId).queryKey,
    );
    const neighbours = new Set([
      ...(list?.expenses ?? []).map(({ categoryId }) => categoryId),
      ...budgetsIn(eventId, budgets).keys(),
    ]);
    return (
      categoryFinder(categories)(name) ??
      newCategory(
        { id: services.newId(), name },
        categories,
        neighbours,
        services.clock.now(),
      )
    );
  };
}
