import type { ReactNode } from "react";
import { View } from "react-native";
import { AmountInput } from "@/components/fields/amount-input";
import { DayFields } from "@/components/fields/day-fields";
import { Field } from "@/components/fields/field";
import { Revealed } from "@/components/fields/revealed";
import { Chip } from "@/components/ui/chip";
import { HStack } from "@/components/ui/layout";
import type { Form } from "@/hooks/forms/use-form";
import {
  PAYMENT_NAMES,
  PAYMENTS,
  type ExpenseFormFields,
  type ExpenseInput,
} from "@/libs/forms/expense";
import type { Money } from "@/libs/money/money";

type Props = { form: Form<ExpenseInput, ExpenseFormFields>; money: Money };

export function PaymentField({ form, money }: Props): ReactNode {
  const { payment } = form.values;
  // Not scrolled to in a form that opens with it.
  const Details = "payment" in form.edits ? Revealed : View;

  return (
    <>
      <Field label="Payment">
        <HStack wrap role="radiogroup" aria-label="Payment">
          {PAYMENTS.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={PAYMENT_NAMES[choice]}
              chosen={choice === payment}
              onPress={() => form.set({ payment: choice })}
            />
          ))}
        </HStack>
      </Field>
      {payment === "unpaid" && (
        <Details>
          <DayFields
            days={[{ label: "Due date", ...form.dayField("dueDate") }]}
          >
            <AmountInput
              money={money}
              label="Paid so far"
              placeholder={money.formatBare(0)}
              {...form.field("paidMinor")}
            />
          </DayFields>
        </Details>
      )}
    </>
  );
}
