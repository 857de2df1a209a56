import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { EventChooser } from "@/components/events/event-chooser";
import { showToast } from "@/components/overlays/toast";
import { useServices } from "@/hooks/app/use-services";
import { explain } from "@/libs/errors";
import type { BudgetEvent, Expense } from "@/libs/records";
import { routes } from "@/libs/routes";
import { quoted } from "@/libs/text/words";
import type { ExpenseAction } from "./expense-actions";
import { MenuSheet } from "./menu-sheet";
import { useExpenseWrites } from "./use-expense-writes";

export type RowMenu = {
  /** Opens the menu, or does one of the things on it. */
  act(expense: Expense, action: ExpenseAction | "menu"): Promise<boolean>;
  sheet: ReactNode;
};

/** One menu for all the rows of a list. `act` resolves to whether it went well. */
export function useRowMenu(event: BudgetEvent): RowMenu {
  const { logError } = useServices();
  const writes = useExpenseWrites();
  const [open, setOpen] = useState<{
    expense: Expense;
    step: "menu" | "move";
  } | null>(null);
  const close = (): void => setOpen(null);

  function attempt(write: Promise<unknown>): Promise<boolean> {
    return write.then(
      () => true,
      (error) => {
        logError(error);
        showToast(explain(error).title);
        return false;
      },
    );
  }

  const act: RowMenu["act"] = async (expense, action) => {
    setOpen(
      action === "menu" || action === "move" ? { expense, step: action } : null,
    );
    if (action === "pay") {
      router.navigate(routes.payment(expense.eventId, expense.id));
    }
    if (action === "logAgain") return attempt(writes.logAgain(expense));
    return action === "delete" ? attempt(writes.remove(expense)) : true;
  };

  if (!open) return { act, sheet: null };
  const { expense, step } = open;
  return {
    act,
    sheet:
      step === "menu" ? (
        <MenuSheet
          expense={expense}
          symbol={event.currencySymbol}
          onAction={(action) => act(expense, action)}
          onClose={close}
        />
      ) : (
        <EventChooser
          title={`Move ${quoted(expense.name)} to`}
          from={event}
          onChoose={(to) => attempt(writes.move(expense, to))}
          onClose={close}
        />
      ),
  };
}
