import { router } from "expo-router";
import { useTabTrigger } from "expo-router/ui";
import { useStore } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useOpenEvent } from "@/components/event-detail/event-context";
import { useCollapseOnScroll } from "@/components/event-detail/use-collapse";
import { useListPadding } from "@/components/screen/screen";
import { Card } from "@/components/ui/card";
import { Group, ListRow } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/components/ui/tokens";
import {
  useCategoryBudgets,
  useLabelOf,
  useMoney,
} from "@/hooks/data/use-overview";
import type { Spending } from "@/hooks/data/use-spending";
import { budgetsIn } from "@/libs/categories/budgets";
import { differs } from "@/libs/forms/edits";
import { slicesOf } from "@/libs/report/breakdown";
import { routes } from "@/libs/routes";
import { choiceOf, countFilters, NO_FILTER } from "@/libs/view/filter";
import { offerUndo } from "@/state/undo";
import { Donut } from "./donut";
import { LegendRow } from "./legend-row";
import { TrendCard } from "./trend-card";

/** Always covers the whole event, whatever the filter. */
export function ReportTab({ expenses, view, changeView }: Spending): ReactNode {
  const { event, collapse } = useOpenEvent();
  const { switchTab } = useTabTrigger({ name: "Expenses" });
  const money = useMoney(event.currencySymbol);
  const store = useStore();
  const labelOf = useLabelOf();
  const slices = slicesOf(
    expenses,
    labelOf,
    budgetsIn(event.id, useCategoryBudgets()),
  );

  function showExpenses(categoryId: string | null): void {
    const { filter } = view;
    const next = { ...NO_FILTER, ...choiceOf([categoryId]) };
    changeView({ filter: next });
    if (countFilters(filter) > 0 && differs(filter, next)) {
      offerUndo(store, {
        message: "Replaced your filter",
        undo: () => changeView({ filter }),
      });
    }
    switchTab("Expenses", {});
  }

  return (
    <Animated.ScrollView
      onScroll={useCollapseOnScroll(collapse)}
      contentContainerStyle={[
        useListPadding(),
        { gap: SPACE.md, paddingTop: collapse.inset + SPACE.xs },
      ]}
    >
      <Group>
        <Donut slices={slices} total={money.format(event.spentMinor)} />
        {slices.map((slice) => (
          <LegendRow
            key={slice.category.name}
            slice={slice}
            money={money}
            onPress={() => showExpenses(slice.category.id)}
          />
        ))}
        {slices.length === 0 && (
          <Text tone="muted" centred style={styles.empty}>
            Add an expense to fill the chart.
          </Text>
        )}
        <ListRow
          icon="target"
          label="Category budgets"
          onPress={() => router.navigate(routes.categoryBudgets(event.id))}
        />
      </Group>
      <TrendCard
        expenses={expenses}
        budgetMinor={event.budgetMinor}
        money={money}
      />
      {event.note && (
        <Card>
          <Text role="heading" type="label" tone="muted">
            Note
          </Text>
          <Text selectable>{event.note}</Text>
        </Card>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ empty: { padding: SPACE.lg } });
