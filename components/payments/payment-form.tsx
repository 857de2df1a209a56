import type { ReactNode } from "react";
import { AmountField } from "@/components/fields/amount-field";
import { DayFields } from "@/components/fields/day-fields";
import { FormScreen } from "@/components/screen/form-screen";
import { Figure } from "@/components/ui/figure";
import { VStack } from "@/components/ui/layout";
import { Strong } from "@/components/ui/text";
import { useMoney } from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { paymentFormSchema } from "@/libs/forms/payment";
import { asTyped, minorIn } from "@/libs/forms/typed";
import { owedOn } from "@/libs/money/totals";
import type { BudgetEvent, Expense } from "@/libs/records";
import { routes } from "@/libs/routes";
import { dotted } from "@/libs/text/words";
import { useRecordPayment } from "./use-record-payment";

/** Opens with all that is owed, so that paying in full is just Save. */
export function PaymentForm({
  event,
  expense,
}: {
  event: BudgetEvent;
  expense: Expense;
}): ReactNode {
  const money = useMoney(event.currencySymbol);
  const recordPayment = useRecordPayment(money);
  const owed = owedOn(expense);
  const form = useForm({
    title: "Record payment",
    href: routes.payment(event.id, expense.id),
    needs: { events: event.id, expenses: expense.id },
    subject: () => dotted(expense.name, event.name),
    schema: () => paymentFormSchema(money, owed),
    initial: { amountMinor: asTyped(owed, money), dueDate: expense.dueDate },
  });
  const rest = owed - minorIn(form.values.amountMinor, money);
  const soFar = `${money.format(expense.amountMinor - owed)} of ${money.format(expense.amountMinor)} paid`;

  return (
    <FormScreen
      form={form}
      onSubmit={() =>
        form.submitAnyway((payment) => recordPayment(expense, payment))
      }
    >
      <VStack>
        <Figure type="detail" tone="muted">
          {dotted(expense.name, soFar)}
        </Figure>
        <AmountField
          form={form}
          money={money}
          selectTextOnFocus={!form.dirty}
          outcome={
            <>
              {rest > 0 && (
                <>
                  Leaves <Strong tone="text">{money.format(rest)}</Strong> to
                  pay
                </>
              )}
              {rest === 0 && "Pays it in full"}
              {rest < 0 && (
                <Strong tone="danger">
                  {money.format(-rest)} more than is owed
                </Strong>
              )}
            </>
          }
        />
      </VStack>
      {rest > 0 && (
        <DayFields
          days={[{ label: "The rest is due", ...form.dayField("dueDate") }]}
        />
      )}
    </FormScreen>
  );
}
