import { useState, type ReactNode } from "react";
import { useDeleteExpense } from "@/components/expenses/use-delete-expense";
import { AmountField } from "@/components/fields/amount-field";
import { enterMovesOn, TextField } from "@/components/fields/field";
import { FormScreen } from "@/components/screen/form-screen";
import { Announcement } from "@/components/ui/announcement";
import { Button, TextButton } from "@/components/ui/button";
import { VStack } from "@/components/ui/layout";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import { useCategoryNamed } from "@/hooks/data/use-category-named";
import { useMoney } from "@/hooks/data/use-overview";
import type { Spending } from "@/hooks/data/use-spending";
import { useForm } from "@/hooks/forms/use-form";
import {
  BLANK_EXPENSE,
  expenseFormSchema,
  expenseInput,
  typedCharge,
  type ExpenseFormFields,
} from "@/libs/forms/expense";
import { withCharges } from "@/libs/money/event-totals";
import type { Category, Expense } from "@/libs/records";
import type { EventSummary } from "@/libs/repository";
import { routes } from "@/libs/routes";
import { dotted, quoted } from "@/libs/text/words";
import { CategoryField } from "./category-field";
import { DayField } from "./day-field";
import { NameSuggestions } from "./name-suggestions";
import { Outcome } from "./outcome";
import { PaymentField } from "./payment-field";
import { useSaveExpense } from "./use-save-expense";

type Props = { event: EventSummary; spending: Spending; expense?: Expense };

export function ExpenseForm({ event, spending, expense }: Props): ReactNode {
  const { newId } = useServices();
  const money = useMoney(event.currencySymbol);
  const today = useToday();
  const saveExpense = useSaveExpense(event.id, spending);
  const deleteExpense = useDeleteExpense();
  const named = useCategoryNamed();
  // What a new expense starts from. With no date of its own, it follows the calendar.
  const [blank, setBlank] = useState<Pick<Expense, "id"> & Partial<Expense>>(
    () => ({ id: newId() }),
  );
  const [added, setAdded] = useState<Expense | null>(null);
  const form = useForm({
    title: expense ? "Edit expense" : "New expense",
    href: routes.expenseForm(event.id, expense?.id),
    needs: { events: event.id, expenses: expense?.id },
    subject: ({ name }) => dotted(name.trim(), event.name),
    schema: () => expenseFormSchema(money, expense),
    initial: expenseInput(
      expense ?? { ...BLANK_EXPENSE, date: today, ...blank },
      money,
    ),
  });

  const { id } = expense ?? blank;
  const { name, date } = form.values;
  const outcome = withCharges(event, {
    removed: expense && [expense],
    added: [typedCharge(form.values, money)],
  });

  /** The category that was named but not yet added, if any, is saved along with its expense. */
  const newCategoryIn = ({
    newCategory,
  }: ExpenseFormFields): Category | null =>
    newCategory === null ? null : named(newCategory);

  const save = (fields: ExpenseFormFields): Promise<Expense> =>
    saveExpense(id, fields, newCategoryIn(fields));

  async function saveAndAddAnother(fields: ExpenseFormFields): Promise<void> {
    const category = newCategoryIn(fields);
    setAdded(null);
    setBlank({
      id: newId(),
      categoryId: category?.id ?? fields.categoryId,
      ...(fields.date !== today && { date: fields.date }),
    });
    form.focus("name");
    setAdded(await saveExpense(id, fields, category));
  }

  function repeat({ name, categoryId }: Expense): void {
    form.set({ name, ...(categoryId && { categoryId, newCategory: null }) });
    form.focus("amountMinor");
  }

  const justAdded = form.dirty ? null : added;
  const footer = expense ? (
    <Button
      look="danger"
      label="Delete expense"
      onPress={() => form.leaveAfter(() => deleteExpense(expense))}
    />
  ) : (
    <>
      {justAdded && (
        <Announcement
          type="chip"
          tone="muted"
          centred
        >{`Added ${money.format(justAdded.amountMinor)} for ${quoted(justAdded.name)}`}</Announcement>
      )}
      <Button
        look="tinted"
        label="Save and add another"
        disabled={"categoryId" in blank && !form.dirty}
        onPress={() => form.submitAndContinue(saveAndAddAnother)}
      />
    </>
  );

  return (
    <FormScreen
      form={form}
      onSave={save}
      footer={footer}
      right={
        justAdded && <TextButton bold label="Done" onPress={form.cancel} />
      }
    >
      <VStack gap="xs">
        <TextField
          label="Name"
          placeholder="What was it for?"
          autoFocus={!expense}
          {...form.field("name")}
          {...enterMovesOn(() => form.focus("amountMinor"))}
        />
        <NameSuggestions
          eventId={event.id}
          typed={name === expense?.name ? "" : name}
          onPick={repeat}
        />
      </VStack>
      <AmountField money={money} {...form.field("amountMinor")}>
        <Outcome event={outcome} today={today} />
      </AmountField>
      <CategoryField form={form} />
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
    </FormScreen>
  );
}
