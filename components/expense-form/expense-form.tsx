import type { ReactNode } from "react";
import type { SpendingProps } from "@/components/event-detail/with-spending";
import {
  enterMovesOn,
  Field,
  Input,
  TextField,
} from "@/components/fields/field";
import { FormScreen } from "@/components/screen/form-screen";
import { Announcement } from "@/components/ui/announcement";
import { VStack } from "@/components/ui/layout";
import { useToday } from "@/hooks/app/use-today";
import { usePurchases } from "@/hooks/data/use-expenses";
import { useMoney } from "@/hooks/data/use-overview";
import { CategoryField } from "./category-field";
import { DayField } from "./day-field";
import { EventLink } from "./event-link";
import { ExpenseAmount } from "./expense-amount";
import { FormActions } from "./form-actions";
import { NameSuggestions } from "./name-suggestions";
import { PaymentField } from "./payment-field";
import { SaveButtons } from "./save-buttons";
import { useAutofill } from "./use-autofill";
import { useExpenseForm } from "./use-expense-form";

export function ExpenseForm({
  event: home,
  expense,
}: SpendingProps): ReactNode {
  const today = useToday();
  const state = useExpenseForm(home, expense, today);
  const { form, event, save, added } = state;
  const money = useMoney(event.currencySymbol);
  const purchases = usePurchases(event.id);
  const autofill = useAutofill(form, purchases, money);
  const { name, date } = form.values;

  return (
    <FormScreen
      form={form}
      subtitle={
        <EventLink
          event={event}
          from={home}
          onChange={(eventId) => form.set({ eventId })}
        />
      }
      saveLabel={added ? "Done" : "Save"}
      onSubmit={added ? form.cancel : () => form.submitAndLeave(save)}
      footer={<SaveButtons state={state} isNew={!expense} />}
    >
      {/* Close together, so that on a small phone they all fit above the keyboard. */}
      <VStack gap="hair">
        <Field error={form.errorOf("name")}>
          <Input
            label="Name"
            placeholder="What was it for?"
            autoFocus={!expense}
            {...form.field("name")}
            {...enterMovesOn(() => form.focus("amountMinor"))}
            onChangeText={autofill.typeName}
          />
        </Field>
        <NameSuggestions
          purchases={purchases}
          typed={name === expense?.name ? null : name}
          money={money}
          onPick={autofill.pick}
        />
        <ExpenseAmount
          form={form}
          event={event}
          stored={expense}
          today={today}
        />
        {event.currencySymbol !== home.currencySymbol && (
          <Announcement type="caption" tone="muted">
            Another currency. The amount is not converted.
          </Announcement>
        )}
        <CategoryField
          form={form}
          eventId={event.id}
          onChoose={autofill.chooseCategory}
        />
      </VStack>
      <DayField
        value={date}
        today={today}
        error={form.errorOf("date")}
        onChange={(day) => form.set({ date: day })}
      />
      <PaymentField form={form} money={money} />
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        {...form.field("note")}
      />
      {expense && <FormActions {...state} expense={expense} />}
    </FormScreen>
  );
}
