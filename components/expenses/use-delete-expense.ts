import { useStore } from "jotai";
import { useServices } from "@/hooks/app/use-services";
import { deletionOf, undoingOf } from "@/libs/changes/expenses";
import type { Expense } from "@/libs/records";
import { quoted } from "@/libs/text/words";
import { offerUndo } from "@/state/undo";

/** Deletes at once, and offers an Undo that outlives the caller. */
export function useDeleteExpense(): (expense: Expense) => Promise<void> {
  const { repository, clock, commit } = useServices();
  const store = useStore();

  return async (expense) => {
    await commit(deletionOf(expense, clock.now()));
    offerUndo(store, {
      message: `Deleted ${quoted(expense.name)}`,
      undo: async () =>
        commit(undoingOf(expense, (await repository.overview()).categories)),
    });
  };
}
