import { useStore } from "jotai";
import { useServices } from "@/hooks/app/use-services";
import { edited } from "@/libs/changes/stamps";
import { unediting } from "@/libs/changes/undo";
import { byId } from "@/libs/collections";
import type { PaymentFields } from "@/libs/forms/payment";
import type { Money } from "@/libs/money/money";
import type { Expense } from "@/libs/records";
import { quoted } from "@/libs/text/words";
import { offerUndo } from "@/state/undo";

/** Adds a payment to what an expense has had, and offers Undo. */
export function useRecordPayment(
  money: Money,
): (expense: Expense, payment: PaymentFields) => Promise<void> {
  const { repository, clock, commit } = useServices();
  const store = useStore();

  return async (expense, { amountMinor, dueDate }) => {
    // A number even when it settles the bill, so that a price raised on another phone leaves the rest to pay.
    const paidMinor = (expense.paidMinor ?? 0) + amountMinor;
    const paid = edited(expense, { paidMinor, dueDate }, clock.now());
    await commit({ put: { expenses: [paid] } });

    offerUndo(store, {
      message: `Paid ${money.format(amountMinor)} for ${quoted(expense.name)}`,
      async undo() {
        const current = byId(await repository.expensesOf(expense.eventId)).get(
          expense.id,
        );
        if (current) {
          await commit(unediting(expense, paid, current, clock.now()));
        }
      },
    });
  };
}
