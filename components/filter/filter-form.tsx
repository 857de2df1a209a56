import type { ReactNode } from "react";
import { CategoryChips } from "@/components/categories/category-chips";
import type { SpendingProps } from "@/components/event-detail/with-spending";
import { AmountInput } from "@/components/fields/amount-input";
import { DayFields } from "@/components/fields/day-fields";
import { Field, Input } from "@/components/fields/field";
import { FieldRow } from "@/components/fields/field-row";
import { FormScreen } from "@/components/screen/form-screen";
import { Button, TextButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { useCategories, useMoney } from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { toggled } from "@/libs/collections";
import { filterFormSchema, filterInput } from "@/libs/forms/filter";
import { sumOf } from "@/libs/money/totals";
import { UNCATEGORISED } from "@/libs/records";
import { routes } from "@/libs/routes";
import { counted, dotted } from "@/libs/text/words";
import {
  applyFilter,
  choiceOf,
  chosenIn,
  NO_FILTER,
  type Filter,
} from "@/libs/view/filter";

export function FilterForm({
  event,
  spending: { expenses, view, changeView },
}: SpendingProps): ReactNode {
  const money = useMoney(event.currencySymbol);
  const categories = useCategories();
  const schema = filterFormSchema(money, categories);
  const form = useForm({
    title: "Filter",
    href: routes.filter(event.id),
    needs: { events: event.id },
    subject: () => event.name,
    schema: () => schema,
    initial: filterInput(view.filter, money),
    eager: true,
  });

  const chosen = chosenIn(form.values);
  const pending = schema.safeParse(form.values).data;
  const matches = pending && applyFilter(expenses, pending);
  const outcome = matches
    ? dotted(
        `Show ${counted(matches.length, "expense")}`,
        money.format(sumOf(matches)),
      )
    : "Show expenses";
  const apply = (filter: Filter): void => changeView({ filter });
  const finish = (): void => form.submitAndLeave(apply);

  return (
    <FormScreen
      form={form}
      onSubmit={finish}
      saveLabel="Done"
      left={
        <TextButton
          label="Clear"
          aria-label="Clear filters"
          onPress={() => form.set(filterInput(NO_FILTER, money))}
        />
      }
      footer={<Button label={outcome} disabled={!matches} onPress={finish} />}
    >
      <Input
        label="Search name or note"
        placeholder="Search name or note"
        before={<Icon name="search" size={18} tone="muted" />}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={finish}
        {...form.field("text")}
      />
      <Field label="Categories">
        <CategoryChips
          role="checkbox"
          label="Categories"
          noneLabel={UNCATEGORISED.name}
          eventId={event.id}
          chosen={chosen}
          onPress={(id) => form.set(choiceOf(toggled(chosen, id)))}
        />
      </Field>
      <DayFields
        days={[
          { label: "From", ...form.dayField("from") },
          { label: "To", ...form.dayField("to") },
        ]}
      />
      <FieldRow>
        <AmountInput
          money={money}
          label="Minimum"
          placeholder="Any"
          {...form.field("minMinor")}
        />
        <AmountInput
          money={money}
          label="Maximum"
          placeholder="Any"
          {...form.field("maxMinor")}
        />
      </FieldRow>
    </FormScreen>
  );
}
