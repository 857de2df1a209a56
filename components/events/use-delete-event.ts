import { useStore } from "jotai";
import { useServices } from "@/hooks/app/use-services";
import { useUndoableCommit } from "@/hooks/data/use-undoable-commit";
import { restoring } from "@/libs/changes/undo";
import type { BudgetEvent } from "@/libs/records";
import { quoted } from "@/libs/text/words";
import { offerUndo } from "@/state/undo";

/** Deletes an event with all that is its own, and offers Undo. */
export function useDeleteEvent(): (event: BudgetEvent) => Promise<void> {
  const { repository } = useServices();
  const commit = useUndoableCommit();
  const store = useStore();

  return async ({ id, name }) => {
    const records = await repository.records(id);
    const undo = await commit({ remove: { events: [id] } }, (categories) =>
      restoring(records, categories),
    );
    offerUndo(store, { message: `Deleted ${quoted(name)}`, undo });
  };
}
