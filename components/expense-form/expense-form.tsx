import { useMemo, useState, type ReactNode } from "react";
import { useDeleteExpense } from "@/components/expenses/use-delete-expense";
import { Announcement } from "@/components/ui/announcement";
import { Button, TextButton } from "@/components/ui/button";
import { enterMovesOn, TextField } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/form-screen";
import { VStack } from "@/components/ui/layout";
import { useServices } from "@/hooks/app/use-services";
import { useMoney } from "@/hooks/data/use-overview";
import type { Spending } from "@/hooks/data/use-spending";
import { useForm } from "@/hooks/forms/use-form";
import { dayOf } from "@/libs/days";
import {
  expenseFormSchema,
  expenseInput,
  type ExpenseFields,
} from "@/libs/forms/expense";
import { sumOf } from "@/libs/money/totals";
import type { BudgetEvent, Expense } from "@/libs/records";
import { routes } from "@/libs/routes";
import { AmountField } from "./amount-field";
import { CategoryField } from "./category-field";
import { DayField } from "./day-field";
import { NameSuggestions } from "./name-suggestions";
import { useSaveExpense } from "./use-save-expense";

type Props = { event: BudgetEvent; spending: Spending; expense?: Expense };

export function ExpenseForm({ event, spending, expense }: Props): ReactNode {
  const { clock, newId } = useServices();
  const money = useMoney();
  const saveExpense = useSaveExpense(event.id, spending);
  const deleteExpense = useDeleteExpense();
  const [today] = useState(() => dayOf(clock.now()));
  const [added, setAdded] = useState<Expense | null>(null);
  const form = useForm({
    title: expense ? "Edit expense" : "New expense",
    href: routes.expenseForm(event.id, expense?.id),
    schema: expenseFormSchema(money),
    initial: () => expenseInput(expense ?? { id: newId(), date: today }, money),
  });

  const { id, name, date } = form.values;
  const othersMinor = useMemo(
    () => sumOf(spending.expenses.filter((other) => other.id !== id)),
    [spending.expenses, id],
  );

  async function save(fields: ExpenseFields): Promise<void> {
    // An untouched expense is not stamped, or it would beat a co-organiser's real edit.
    if (form.dirty) await saveExpense(fields);
  }

  async function saveAndAddAnother(fields: ExpenseFields): Promise<void> {
    const saved = await saveExpense(fields);
    form.reset(
      expenseInput(
        { id: newId(), date: saved.date, categoryId: saved.categoryId },
        money,
      ),
    );
    form.focus("name");
    setAdded(saved);
  }

  function repeat(past: Expense): void {
    form.set({
      name: past.name,
      categoryId: past.categoryId,
      newCategory: null,
    });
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
          numberOfLines={2}
        >{`Added ${money.format(justAdded.amountMinor)} for “${justAdded.name}”`}</Announcement>
      )}
      <Button
        look="tinted"
        label="Save and add another"
        disabled={justAdded !== null}
        onPress={() => form.submit(saveAndAddAnother)}
      />
    </>
  );

  return (
    <FormScreen
      form={form}
      onSave={save}
      footer={footer}
      right={justAdded && <TextButton bold label="Done" onPress={form.leave} />}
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
      <AmountField
        budgetMinor={event.budgetMinor}
        othersMinor={othersMinor}
        {...form.field("amountMinor")}
      />
      <CategoryField form={form} />
      <DayField
        value={date}
        today={today}
        error={form.errorOf("date")}
        onChange={(day) => form.set({ date: day })}
      />
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        {...form.field("note")}
      />
    </FormScreen>
  );
}
