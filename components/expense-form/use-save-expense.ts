import { showToast } from "@/components/overlays/toast";
import { useServices } from "@/hooks/app/use-services";
import { useLabelOf } from "@/hooks/data/use-overview";
import type { Spending } from "@/hooks/data/use-spending";
import { edited, newHistory } from "@/libs/changes/stamps";
import type { ExpenseFormFields } from "@/libs/forms/expense";
import type { Category, Expense } from "@/libs/records";
import { applyFilter, NO_FILTER } from "@/libs/view/filter";

/** Writes the form's expense, along with any category that was named but not yet added. */
export function useSaveExpense(
  eventId: string,
  { expenses, view, changeView }: Spending,
): (
  id: string,
  fields: ExpenseFormFields,
  added: Category | null,
) => Promise<Expense> {
  const { clock, commit } = useServices();
  const labelOf = useLabelOf();

  return async (id, { newCategory, ...fields }, added) => {
    const previous = expenses.find((stored) => stored.id === id);
    const edits = {
      ...fields,
      categoryId: (added ?? labelOf(fields.categoryId)).id,
    };
    const expense: Expense = previous
      ? edited(previous, edits, clock.now())
      : {
          id,
          eventId,

          ...edits,
          ...newHistory(clock.now()),
        };
    await commit({
      put: {
        expenses: [expense],
        categories: added ? [added] : [],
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
