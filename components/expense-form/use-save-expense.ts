import { showToast } from "@/components/ui/toast";
import { useServices } from "@/hooks/app/use-services";
import { useCommit } from "@/hooks/data/use-commit";
import { useCategories } from "@/hooks/data/use-overview";
import type { Spending } from "@/hooks/data/use-spending";
import { categoryNamed } from "@/libs/categories";
import { stampsFor } from "@/libs/changes/stamps";
import type { ExpenseFields } from "@/libs/forms/expense";
import type { Expense } from "@/libs/records";
import { applyFilter, NO_FILTER } from "@/libs/view/filter";

/** Writes the form's expense, along with any category that was named but not yet added. */
export function useSaveExpense(
  eventId: string,
  { expenses, view, changeView }: Spending,
): (fields: ExpenseFields) => Promise<Expense> {
  const { clock, newId } = useServices();
  const categories = useCategories();
  const commit = useCommit();

  return async ({ newCategory, ...fields }) => {
    const now = clock.now();
    const category = newCategory
      ? categoryNamed(newCategory, categories, newId, now)
      : categories.find(({ id }) => id === fields.categoryId);
    const previous = expenses.find(({ id }) => id === fields.id);
    const expense = {
      ...fields,
      eventId,
      categoryId: category?.id ?? null,
      ...stampsFor(previous, now),
    };
    await commit({
      put: {
        expenses: [expense],
        categories: newCategory && category ? [category] : [],
      },
    });

    if (applyFilter([expense], view.filter).length === 0) {
      showToast("Saved, but hidden by your filters", {
        label: "Clear filters",
        onPress: () => changeView({ filter: NO_FILTER }),
      });
    }
    return expense;
  };
}
