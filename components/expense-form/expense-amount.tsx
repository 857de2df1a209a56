import type { ReactNode } from "react";
import { AmountField, AmountNote } from "@/components/fields/amount-field";
import { Strong } from "@/components/ui/text";
import { useServices } from "@/hooks/app/use-services";
import { useMoney } from "@/hooks/data/use-overview";
import type { Form } from "@/hooks/forms/use-form";
import type { Day } from "@/libs/days";
import {
  PAYMENT_NAMES,
  typedCharge,
  type ExpenseFormFields,
  type ExpenseInput,
} from "@/libs/forms/expense";
import { balanceOf } from "@/libs/money/balance";
import { withCharges } from "@/libs/money/event-totals";
import { leftToday } from "@/libs/money/left-today";
import type { Expense } from "@/libs/records";
import type { EventSummary } from "@/libs/repository";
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

/** The amount, with what the event would be left with. It repeats the unusual choices, whose chips may be under the keyboard. */
export function ExpenseAmount({
  form,
  event,
  stored,
  today,
}: Props): ReactNode {
  const { dayNames } = useServices();
  const money = useMoney(event.currencySymbol);
  const { date, payment } = form.values;

  const after = withCharges(event, {
    removed: stored?.eventId === event.id ? [stored] : [],
    added: [typedCharge(form.values, money)],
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
      {daily && (
        <AmountNote>
          <Strong tone={daily.over ? "danger" : "text"}>{daily.lead}</Strong>
          {daily.rest}
        </AmountNote>
      )}
    </AmountField>
  );
}
