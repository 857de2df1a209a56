import { useStore } from "jotai";
import { useServices } from "@/hooks/app/use-services";
import { useUndoableCommit } from "@/hooks/data/use-undoable-commit";
import { deletionOf } from "@/libs/changes/expenses";
import { restoring } from "@/libs/changes/undo";
import type { Expense } from "@/libs/records";
import { quoted } from "@/libs/text/words";
import { offerUndo } from "@/state/undo";

/** Deletes at once, and offers an Undo that outlives the caller. */
export function useDeleteExpense(): (expense: Expense) => Promise<void> {
  const { clock } = useServices();
  const commit = useUndoableCommit();
  const store = useStore();

  return async (expense) => {
    const undo = await commit(deletionOf(expense, clock.now()), (categories) =>
      restoring({ expenses: [expense] }, categories),
    );
    offerUndo(store, { message: `Deleted ${quoted(expense.name)}`, undo });
  };
}
