import { useCallback } from "react";
import { showToast } from "@/components/ui/toast";
import { useServices } from "@/hooks/app/use-services";
import { useCommit } from "@/hooks/data/use-commit";
import { deletionOf, undoingOf } from "@/libs/changes/expenses";
import { explain } from "@/libs/errors";
import type { Expense } from "@/libs/records";

/** Deletes at once, and offers Undo in a toast that outlives the caller. */
export function useDeleteExpense(): (expense: Expense) => Promise<void> {
  const { repository, clock } = useServices();
  const commit = useCommit();

  return useCallback(
    async (expense) => {
      async function undo(): Promise<void> {
        try {
          await commit(
            undoingOf(expense, (await repository.overview()).categories),
          );
        } catch (error) {
          // This is the expense's last copy, so the offer stands.
          showToast(explain(error).title, { label: "Undo", onPress: undo });
        }
      }
      await commit(deletionOf(expense, clock.now()));
      showToast(`Deleted “${expense.name}”`, { label: "Undo", onPress: undo });
    },
    [commit, repository, clock],
  );
}
