import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { EventChooser } from "@/components/events/event-chooser";
import {
  actionsFor,
  EXPENSE_ACTIONS,
  type ExpenseAction,
} from "@/components/expenses/expense-actions";
import { useExpenseWrites } from "@/components/expenses/use-expense-writes";
import { ActionList } from "@/components/ui/action-list";
import { useHasSeveralEvents } from "@/hooks/data/use-overview";
import type { Expense } from "@/libs/records";
import { routes } from "@/libs/routes";
import { quoted } from "@/libs/text/words";
import type { ExpenseFormState } from "./use-expense-form";

type Props = Pick<ExpenseFormState, "form" | "event" | "save"> & {
  expense: Expense;
};

/** The row's menu, for those who do not know the gesture. All but Delete save any edits first. */
export function FormActions({ form, event, save, expense }: Props): ReactNode {
  const writes = useExpenseWrites();
  const [moving, setMoving] = useState(false);

  const handlers: Record<ExpenseAction, () => void> = {
    logAgain: () =>
      form.submitAnyway((fields) => save(fields).then(writes.logAgain)),
    pay: () =>
      form.submitAnyway(save, () =>
        router.replace(routes.payment(expense.eventId, expense.id)),
      ),
    move: () => setMoving(true),
    delete: () => form.leaveAfter(() => writes.remove(expense)),
  };
  const stillOwedHere =
    form.values.payment === "unpaid" && event.id === expense.eventId;
  const actions = actionsFor(expense, useHasSeveralEvents())
    .filter((action) => action !== "pay" || stillOwedHere)
    .map((action) => ({
      ...EXPENSE_ACTIONS[action],
      ...(action === "delete" && { label: "Delete expense" }),
      onPress: handlers[action],
    }));

  return (
    <>
      <ActionList actions={actions} />
      {moving && (
        <EventChooser
          title={`Move ${quoted(expense.name)} to`}
          from={event}
          onChoose={({ id }) =>
            form.submitAnyway((fields) => save({ ...fields, eventId: id }))
          }
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
