import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { useOpenEvent } from "@/components/event-detail/event-context";
import { FilterControl } from "@/components/filter/filter-control";
import { Notice } from "@/components/screen/notice";
import { useHeight } from "@/components/ui/use-height";
import { useMoney } from "@/hooks/data/use-overview";
import type { Spending } from "@/hooks/data/use-spending";
import { sumOf } from "@/libs/money/totals";
import { routes } from "@/libs/routes";
import { applyFilter, countFilters, NO_FILTER } from "@/libs/view/filter";
import { ExpenseList } from "./expense-list";
import { PinnedToolbar } from "./pinned-toolbar";
import { SortControl } from "./sort-control";

export function ExpensesTab({
  expenses,
  view,
  changeView,
}: Spending): ReactNode {
  const { event, collapse } = useOpenEvent();
  const money = useMoney(event.currencySymbol);
  const [toolbarHeight, onToolbarLayout] = useHeight(52);

  const { filter } = view;
  const shown = useMemo(
    () => applyFilter(expenses, filter),
    [expenses, filter],
  );
  const filterCount = countFilters(filter);
  const clearFilters = (): void => changeView({ filter: NO_FILTER });
  const hasAny = expenses.length > 0;

  return (
    <>
      {hasAny && (
        <PinnedToolbar
          onLayout={onToolbarLayout}
          left={
            <SortControl
              sort={view}
              brief={filterCount > 0}
              onChange={changeView}
            />
          }
          right={
            <FilterControl
              count={filterCount}
              subtotal={money.format(sumOf(shown))}
              onOpen={() => router.navigate(routes.filter(event.id))}
              onClear={clearFilters}
            />
          }
        />
      )}
      <ExpenseList
        expenses={shown}
        view={view}
        paddingTop={collapse.inset + (hasAny ? toolbarHeight : 0)}
        empty={
          hasAny ? (
            <Notice
              icon="search"
              title="No matches"
              detail="No expense fits all of your filters."
              action={{ label: "Clear filters", onPress: clearFilters }}
            />
          ) : (
            <Notice
              icon="shopping-bag"
              title="No expenses yet"
              detail="Tap + to log the first one."
            />
          )
        }
      />
    </>
  );
}
