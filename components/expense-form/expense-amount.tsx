import { useMemo, type ReactNode } from "react";
import { AmountField, AmountNote } from "@/components/fields/amount-field";
import { leftoverWords } from "@/components/ui/leftover-words";
import { Strong } from "@/components/ui/text";
import { useServices } from "@/hooks/app/use-services";
import {
  useCategoryBudgets,
  useLabelOf,
  useMoney,
} from "@/hooks/data/use-overview";
import { useSpending } from "@/hooks/data/use-spending";
import type { Form } from "@/hooks/forms/use-form";
import { budgetsIn, leftOfBudget } from "@/libs/categories/budgets";
import type { Day } from "@/libs/days";
import {
  PAYMENT_NAMES,
  typedCharge,
  type ExpenseFormFields,
  type ExpenseInput,
} from "@/libs/forms/expense";
import { balanceOf, type Leftover } from "@/libs/money/balance";
import { withCharges } from "@/libs/money/event-totals";
import { leftToday } from "@/libs/money/left-today";
import { netOf, sumOf, type Charge } from "@/libs/money/totals";
import type { Expense } from "@/libs/records";
import type { EventSummary } from "@/libs/repository";
import { isolated } from "@/libs/text/characters";
import { dotted } from "@/libs/text/words";

const OUTCOMES = {
  within: "Leaves",
  over: "Over by",
  "no-budget": "Total spent",
};

type Props = {
  form: Form<ExpenseInput, ExpenseFormFields>;
  event: EventSummary;
  /** The expense as it is stored, if this is an edit. */
  stored?: Expense;
  today: Day;
};

/** What an expense leaves of its category's budget, if that has one. */
function useCategoryLeftover(
  { event, stored }: Pick<Props, "event" | "stored">,
  categoryId: string | null,
  charge: Charge,
): Leftover | null {
  const money = useMoney(event.currencySymbol);
  const { name } = useLabelOf()(categoryId);
  const budgetMinor = budgetsIn(event.id, useCategoryBudgets()).get(categoryId);
  const expenses = useSpending(event.id).spending?.expenses;
  const othersMinor = useMemo(
    () =>
      budgetMinor && expenses
        ? sumOf(
            expenses.filter(
              (other) =>
                other.categoryId === categoryId && other.id !== stored?.id,
            ),
          )
        : 0,
    [budgetMinor, expenses, categoryId, stored],
  );
  if (!budgetMinor || !expenses) return null;
  return {
    ...leftOfBudget(budgetMinor, othersMinor + netOf(charge), money),
    rest: ` for ${isolated(name)}`,
  };
}

/** The amount, with what the event would be left with. It repeats the unusual choices, whose chips may be under the keyboard. */
export function ExpenseAmount({
  form,
  event,
  stored,
  today,
}: Props): ReactNode {
  const { dayNames } = useServices();
  const money = useMoney(event.currencySymbol);
  const { date, payment, categoryId } = form.values;
  const charge = typedCharge(form.values, money);
  const inCategory = useCategoryLeftover({ event, stored }, categoryId, charge);

  const after = withCharges(event, {
    removed: stored?.eventId === event.id ? [stored] : [],
    added: [charge],
  });
  const { standing, remainingMinor } = balanceOf(after);
  const left = money.format(
    standing === "within" ? remainingMinor : -remainingMinor,
  );
  const daily = leftToday(after, today, money);

  return (
    <AmountField
      form={form}
      money={money}
      flags={dotted(
        date !== today && dayNames.brief(date, today),
        payment !== "paid" && PAYMENT_NAMES[payment],
      )}
      outcome={
        <>
          {OUTCOMES[standing]}{" "}
          <Strong tone={standing === "over" ? "danger" : "text"}>{left}</Strong>
        </>
      }
    >
      {daily && <AmountNote>{leftoverWords(daily)}</AmountNote>}
      {inCategory && <AmountNote>{leftoverWords(inCategory)}</AmountNote>}
    </AmountField>
  );
}
