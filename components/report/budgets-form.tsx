import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import {
  NewCategoryChip,
  NewCategoryInput,
} from "@/components/categories/new-category";
import type { SpendingProps } from "@/components/event-detail/with-spending";
import { AmountInput } from "@/components/fields/amount-input";
import { FormScreen } from "@/components/screen/form-screen";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Figure } from "@/components/ui/figure";
import { HStack, VStack } from "@/components/ui/layout";
import { NameAndAmount } from "@/components/ui/name-and-amount";
import { ShareBar } from "@/components/ui/share-bar";
import { SIZE, SPACE } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
import { useCategoryNamed } from "@/hooks/data/use-category-named";
import {
  useCategories,
  useCategoryBudgets,
  useLabelOf,
  useMoney,
} from "@/hooks/data/use-overview";
import { useForm } from "@/hooks/forms/use-form";
import { budgetsIn, changedBudgets } from "@/libs/categories/budgets";
import { shortlist } from "@/libs/categories/shortlist";
import { sumBy } from "@/libs/collections";
import {
  budgetsFormSchema,
  budgetsInput,
  type BudgetsFields,
} from "@/libs/forms/budgets";
import { minorIn } from "@/libs/forms/typed";
import { balanceOf } from "@/libs/money/balance";
import type { BudgetEvent } from "@/libs/records";
import { slicesOf } from "@/libs/report/breakdown";
import { routes } from "@/libs/routes";

const PAGE = 30;

type Assigned = { colour: string; size: number }[];

function Unassigned({
  event,
  parts,
}: {
  event: BudgetEvent;
  parts: Assigned;
}): ReactNode {
  const money = useMoney(event.currencySymbol);
  const { budgetMinor } = event;
  const { standing, remainingMinor } = balanceOf({
    budgetMinor,
    spentMinor: sumBy(parts, ({ size }) => size),
  });
  const words = {
    within: "not assigned",
    over: "over the budget",
    "no-budget": "assigned",
  };

  return (
    <Card onCard>
      <HStack accessible spread wrap>
        <Figure
          type="strong"
          tone={standing === "over" ? "danger" : "text"}
          lines={2}
        >
          {money.format(Math.abs(remainingMinor))} {words[standing]}
        </Figure>
        {budgetMinor > 0 && (
          <Figure type="caption" tone="muted">
            of {money.format(budgetMinor)}
          </Figure>
        )}
      </HStack>
      <ShareBar parts={parts} whole={budgetMinor} track="fieldSeparator" />
    </Card>
  );
}

export function BudgetsForm({ event, spending }: SpendingProps): ReactNode {
  const { clock, commit } = useServices();
  const money = useMoney(event.currencySymbol);
  const named = useCategoryNamed();
  const stored = useCategoryBudgets();
  const all = useCategories();
  const budgets = budgetsIn(event.id, stored);
  const slices = slicesOf(spending.expenses, useLabelOf(), budgets);
  const spent = new Map(
    slices.map(({ category, amountMinor }) => [category.id, amountMinor]),
  );

  const [length, setLength] = useState(PAGE);
  const [added, setAdded] = useState<string[]>([]);
  const categories = shortlist(all, [...spent.keys()], added, length);
  const form = useForm({
    title: "Category budgets",
    href: routes.categoryBudgets(event.id),
    needs: { events: event.id },
    subject: () => event.name,
    schema: () => budgetsFormSchema(money, [...categories, ...all]),
    initial: budgetsInput(budgets, all, money),
  });
  const assigned = [...new Set([...categories, ...all])].map(
    ({ id, colour }) => ({
      colour,
      size: minorIn(form.values[id] ?? "", money),
    }),
  );

  function save({ newCategory, ...amounts }: BudgetsFields): Promise<void> {
    return commit({
      put: {
        categories: newCategory === null ? [] : [named(newCategory, event.id)],
        categoryBudgets: changedBudgets(
          event.id,
          amounts as Record<string, number>,
          stored,
          clock.now(),
        ),
      },
    });
  }

  function show(categoryId: string): void {
    setAdded([...added, categoryId]);
    form.set({ newCategory: null });
  }

  return (
    <FormScreen
      form={form}
      onSubmit={() => form.submitAndLeave(save)}
      pinned={<Unassigned event={event} parts={assigned} />}
    >
      <VStack style={styles.rows}>
        {categories.map((category) => (
          <HStack key={category.id} gap="md">
            <CategoryTile category={category} size={SIZE.smallTile} />
            <NameAndAmount
              name={category.name}
              detail={
                <Figure type="caption" tone="muted">
                  {money.format(spent.get(category.id) ?? 0)} spent
                </Figure>
              }
            >
              <AmountInput
                inListRow
                money={money}
                label={category.name}
                placeholder="None"
                autoFocus={category.id === added.at(-1)}
                {...form.field(category.id)}
              />
            </NameAndAmount>
          </HStack>
        ))}
      </VStack>
      <HStack wrap>
        {categories.length < all.length && (
          <Chip
            icon="chevron-down"
            label="More"
            onPress={() => setLength(length + PAGE)}
          />
        )}
        <NewCategoryChip form={form} />
      </HStack>
      {form.values.newCategory !== null && (
        <NewCategoryInput form={form} eventId={event.id} onAdded={show} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ rows: { paddingTop: SPACE.sm } });
