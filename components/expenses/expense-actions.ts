import type { ListAction } from "@/components/ui/action-list";
import { owedOn } from "@/libs/money/totals";
import type { Expense } from "@/libs/records";

export const EXPENSE_ACTIONS = {
  logAgain: { label: "Log again today", icon: "repeat" },
  pay: { label: "Record payment", icon: "wallet" },
  move: { label: "Move to another event", icon: "folder-input" },
  delete: { label: "Delete", icon: "trash-2", danger: true },
} satisfies Record<string, Omit<ListAction, "onPress">>;

export type ExpenseAction = keyof typeof EXPENSE_ACTIONS;

/** What a row's menu, its accessibility actions and its form all offer. */
export function actionsFor(
  expense: Expense,
  hasOtherEvents: boolean,
): ExpenseAction[] {
  const offered = {
    logAgain: true,
    pay: owedOn(expense) > 0,
    move: hasOtherEvents,
    delete: true,
  };
  return (Object.keys(EXPENSE_ACTIONS) as ExpenseAction[]).filter(
    (action) => offered[action],
  );
}
