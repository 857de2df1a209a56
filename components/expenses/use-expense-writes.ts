import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";
import { showToast } from "@/components/overlays/toast";
import { useServices } from "@/hooks/app/use-services";
import { useCategories } from "@/hooks/data/use-overview";
import { useUndoableCommit } from "@/hooks/data/use-undoable-commit";
import { deletionOf, moveOf, repeatOf } from "@/libs/changes/expenses";
import { newHistory } from "@/libs/changes/stamps";
import { restoring } from "@/libs/changes/undo";
import type {
  BudgetEvent,
  Category,
  Expense,
  ExpenseFields,
} from "@/libs/records";
import { isolated } from "@/libs/text/characters";
import { quoted } from "@/libs/text/words";
import type { EventExpenses } from "@/libs/view/expense-list";
import {
  applyFilter,
  NO_FILTER,
  withKnownCategories,
} from "@/libs/view/filter";
import { changeView } from "@/state/change-view";
import { justSavedAtom } from "@/state/just-saved";
import { expenseListQuery } from "@/state/queries";
import { offerUndo } from "@/state/undo";

export type ExpenseWrites = {
  /** `categories` are new ones that it needs. */
  save(expense: Expense, categories?: Category[]): Promise<void>;
  /** These three offer an Undo, which outlives the caller. */
  remove(expense: Expense): Promise<void>;
  logAgain(expense: Expense): Promise<void>;
  move(
    expense: Expense,
    to: BudgetEvent,
    edits?: Partial<ExpenseFields>,
    categories?: Category[],
  ): Promise<Expense>;
};

export function useExpenseWrites(): ExpenseWrites {
  const services = useServices();
  const { clock, newId, commit } = services;
  const commitUndoably = useUndoableCommit();
  const knownCategories = useCategories();
  const cache = useQueryClient();
  const store = useStore();

  /** Has the list mark a new row, or says why it cannot. */
  function pointOut(expense: Expense): void {
    const { id, eventId, createdAt, updatedAt } = expense;
    const { queryKey } = expenseListQuery(services, eventId);
    const filter =
      cache.getQueryData<EventExpenses>(queryKey)?.view.filter ?? NO_FILTER;

    if (
      applyFilter([expense], withKnownCategories(filter, knownCategories))
        .length === 0
    ) {
      showToast("Saved, but hidden by your filters", {
        label: "Clear filters",
        onPress: () =>
          changeView(cache, services, eventId, { filter: NO_FILTER }),
      });
    } else if (createdAt === updatedAt) store.set(justSavedAtom, id);
  }

  async function save(
    expense: Expense,
    categories?: Category[],
  ): Promise<void> {
    await commit({ put: { expenses: [expense], categories } });
    pointOut(expense);
  }

  return {
    save,

    async remove(expense) {
      const undo = await commitUndoably(
        deletionOf(expense, clock.now()),
        (categories) => restoring({ expenses: [expense] }, categories),
      );
      offerUndo(store, { message: `Deleted ${quoted(expense.name)}`, undo });
    },

    async logAgain(expense) {
      const repeat = repeatOf(expense, newId(), clock.now());
      await save(repeat);
      offerUndo(store, {
        message: `Logged ${quoted(repeat.name)} again`,
        undo: () => commit({ remove: { expenses: [repeat.id] } }),
      });
    },

    async move(expense, to, edits, categories) {
      const moved = {
        ...expense,
        ...edits,
        id: newId(),
        eventId: to.id,
        ...newHistory(clock.now()),
      };
      const changes = moveOf(expense, moved, clock.now());
      const undo = await commitUndoably(
        { ...changes, put: { ...changes.put, categories } },
        (current) => {
          const { put, remove } = restoring({ expenses: [expense] }, current);
          return { put, remove: { ...remove, expenses: [moved.id] } };
        },
      );
      offerUndo(store, {
        message: `Moved ${quoted(moved.name)} to ${isolated(to.name)}`,
        undo,
      });
      return moved;
    },
  };
}
