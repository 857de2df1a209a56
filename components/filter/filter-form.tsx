import type { ReactNode } from "react";
import { AmountInput } from "@/components/ui/amount-input";
import { Button, TextButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Field, Input } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/form-screen";
import { Icon } from "@/components/ui/icon";
import { HStack, VStack } from "@/components/ui/layout";
import { useCategories, useMoney } from "@/hooks/data/use-overview";
import type { Spending } from "@/hooks/data/use-spending";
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
import { DateRangeField } from "./date-range-field";

export function FilterForm({
  eventId,
  expenses,
  view,
  changeView,
}: Spending & { eventId: string }): ReactNode {
  const money = useMoney();
  const categories = [...useCategories(), UNCATEGORISED];
  const schema = filterFormSchema(money);
  const form = useForm({
    title: "Filter",
    href: routes.filter(eventId),
    schema,
    initial: () => filterInput(view.filter, money),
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
      onSave={apply}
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
        <HStack wrap role="group" aria-label="Categories">
          {categories.map(({ id, name, colour }) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              colour={colour}
              chosen={chosen.includes(id)}
              onPress={() => form.set(choiceOf(toggled(chosen, id)))}
            />
          ))}
        </HStack>
      </Field>
      <DateRangeField
        range={form.values}
        error={form.errorOf("from") ?? form.errorOf("to")}
        onChange={form.set}
      />
      <Field
        label="Amount range"
        error={form.errorOf("minMinor") ?? form.errorOf("maxMinor")}
      >
        <HStack>
          <VStack fill>
            <AmountInput
              label="Minimum"
              placeholder="Minimum"
              {...form.field("minMinor")}
            />
          </VStack>
          <VStack fill>
            <AmountInput
              label="Maximum"
              placeholder="Maximum"
              {...form.field("maxMinor")}
            />
          </VStack>
        </HStack>
      </Field>
    </FormScreen>
  );
}
