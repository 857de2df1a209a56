import { useState } from "react";
import { useExpenseWrites } from "@/components/expenses/use-expense-writes";
import { showToast } from "@/components/overlays/toast";
import { useServices } from "@/hooks/app/use-services";
import { useCategoryNamed } from "@/hooks/data/use-category-named";
import { useEvents, useLabelOf } from "@/hooks/data/use-overview";
import { useForm, type Form } from "@/hooks/forms/use-form";
import { BLANK_EXPENSE } from "@/libs/changes/expenses";
import { edited, newHistory } from "@/libs/changes/stamps";
import type { Day } from "@/libs/days";
import {
  expenseFormSchema,
  expenseInput,
  type ExpenseFormFields,
  type ExpenseInput,
} from "@/libs/forms/expense";
import { createMoney, type Money } from "@/libs/money/money";
import type { Category, Expense, ExpenseFields } from "@/libs/records";
import type { EventSummary } from "@/libs/repository";
import { routes } from "@/libs/routes";
import { isolated } from "@/libs/text/characters";
import { dotted, quoted } from "@/libs/text/words";

export type ExpenseFormState = {
  form: Form<ExpenseInput, ExpenseFormFields>;
  /** The one that is chosen under the title. */
  event: EventSummary;
  /** Resolves to the expense as it is stored. */
  save(fields: ExpenseFormFields): Promise<Expense>;
  saveAndAddAnother(): void;
  /** Whether an expense has been added, and the next not begun. */
  between: boolean;
  added: Expense | null;
};

export function useExpenseForm(
  home: EventSummary,
  expense: Expense | undefined,
  today: Day,
): ExpenseFormState {
  const { clock, newId, locale } = useServices();
  const events = useEvents();
  const labelOf = useLabelOf();
  const named = useCategoryNamed();
  const writes = useExpenseWrites();
  const [blankId, setBlankId] = useState(newId);
  /** What the last expense hands on to the next. With no date of its own, that follows the calendar. */
  const [carried, setCarried] = useState<Partial<
    Pick<Expense, "eventId" | "categoryId" | "date">
  > | null>(null);
  const [added, setAdded] = useState<Expense | null>(null);

  const eventOf = ({ eventId }: { eventId: string }): EventSummary =>
    events.find(({ id }) => id === eventId) ?? home;
  const moneyOf = (input: { eventId: string }): Money =>
    createMoney(locale, eventOf(input).currencySymbol);
  const start = expense ?? {
    ...BLANK_EXPENSE,
    eventId: home.id,
    date: today,
    ...carried,
  };

  const form = useForm({
    title: expense ? "Edit expense" : "New expense",
    href: routes.expenseForm(home.id, expense?.id),
    needs: { events: home.id, expenses: expense?.id },
    subject: (input) => dotted(input.name.trim(), eventOf(input).name),
    schema: (input: ExpenseInput) => expenseFormSchema(moneyOf(input), expense),
    initial: expenseInput(start, moneyOf(start)),
    inherited: carried,
  });

  /** A category that was named but not yet added is saved along with its expense. */
  function resolve({
    newCategory,
    eventId,
    ...fields
  }: ExpenseFormFields): [ExpenseFields, Category[]] {
    const category = newCategory === null ? null : named(newCategory, eventId);
    const categoryId = (category ?? labelOf(fields.categoryId)).id;
    return [{ ...fields, categoryId }, category ? [category] : []];
  }

  async function write(
    to: EventSummary,
    fields: ExpenseFields,
    categories: Category[],
  ): Promise<Expense> {
    if (expense && to.id !== home.id) {
      return writes.move(expense, to, fields, categories);
    }
    const saved = expense
      ? edited(expense, fields, clock.now())
      : { id: blankId, eventId: to.id, ...fields, ...newHistory(clock.now()) };
    if (saved !== expense) await writes.save(saved, categories);
    return saved;
  }

  async function save(input: ExpenseFormFields): Promise<Expense> {
    const to = eventOf(input);
    const saved = await write(to, ...resolve(input));
    if (!expense && to.id !== home.id) {
      showToast(`Added ${quoted(saved.name)} to ${isolated(to.name)}`);
    }
    return saved;
  }

  async function saveAndContinue(input: ExpenseFormFields): Promise<void> {
    const [fields, categories] = resolve(input);
    const { categoryId, date } = fields;
    setAdded(null);
    setBlankId(newId());
    setCarried({
      eventId: input.eventId,
      categoryId,
      ...(date !== today && { date }),
    });
    form.focus("name");
    setAdded(await write(eventOf(input), fields, categories));
  }

  const between = carried !== null && !form.dirty;
  return {
    form,
    event: eventOf(form.values),
    save,
    saveAndAddAnother: () => form.submitAndContinue(saveAndContinue),
    between,
    added: between ? added : null,
  };
}
