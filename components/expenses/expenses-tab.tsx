import { router } from "expo-router";
import { useEffect, useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useOpenEvent } from "@/components/event-detail/event-context";
import { FilterControl } from "@/components/filter/filter-control";
import { Notice } from "@/components/screen/notice";
import { TextButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Figure } from "@/components/ui/figure";
import { HStack, layout } from "@/components/ui/layout";
import { SPACE } from "@/components/ui/tokens";
import { useHeight } from "@/components/ui/use-height";
import { useServices } from "@/hooks/app/use-services";
import { useLabelOf, useMoney } from "@/hooks/data/use-overview";
import type { Spending } from "@/hooks/data/use-spending";
import { sumOf } from "@/libs/money/totals";
import { routes } from "@/libs/routes";
import { counted, dotted, formatCount } from "@/libs/text/words";
import { describeFilter } from "@/libs/view/describe-filter";
import {
  applyFilter,
  countFilters,
  NO_FILTER,
  type Filter,
} from "@/libs/view/filter";
import { ExpenseList } from "./expense-list";
import { NoMatches } from "./no-matches";
import { PinnedToolbar } from "./pinned-toolbar";
import { SearchField } from "./search-field";
import { SortControl } from "./sort-control";

export function ExpensesTab({
  expenses,
  view,
  changeView,
}: Spending): ReactNode {
  const { event, collapse } = useOpenEvent();
  const { dayNames } = useServices();
  const money = useMoney(event.currencySymbol);
  const labelOf = useLabelOf();
  const [toolbarHeight, onToolbarLayout] = useHeight(52);
  const { held: searching, hold: setSearching } = collapse;
  const hasAny = expenses.length > 0;
  useEffect(() => () => setSearching(false), [setSearching, hasAny]);

  const { filter } = view;
  const shown = useMemo(
    () => applyFilter(expenses, filter),
    [expenses, filter],
  );
  const filterCount = countFilters(filter);
  const setFilter = (next: Filter): void => changeView({ filter: next });
  const search = (text: string): void => setFilter({ ...filter, text });

  function closeSearch(): void {
    setSearching(false);
    search("");
  }

  const header = filterCount > 0 && shown.length > 0 && (
    <Figure type="caption" tone="muted" style={styles.header}>
      {dotted(
        `${formatCount(shown.length)} of ${counted(expenses.length, "expense")}`,
        describeFilter(searching ? { ...filter, text: "" } : filter, {
          labelOf,
          money,
          nameDay: dayNames.plain,
        }),
      )}
    </Figure>
  );

  return (
    <>
      {hasAny && (
        <PinnedToolbar onLayout={onToolbarLayout}>
          {searching ? (
            <SearchField
              text={filter.text}
              onChange={search}
              onClose={closeSearch}
            />
          ) : (
            <HStack spread gap="xs" style={layout.fill}>
              <SortControl
                sort={view}
                brief={filterCount > 0}
                onChange={changeView}
              />
              <Chip
                onPage
                icon="search"
                aria-label="Search"
                onPress={() => setSearching(true)}
              />
            </HStack>
          )}
          <FilterControl
            summary={
              filterCount > 0
                ? dotted(
                    counted(filterCount, "filter"),
                    money.format(sumOf(shown)),
                  )
                : null
            }
            onOpen={() => router.navigate(routes.filter(event.id))}
            onClear={searching ? undefined : () => setFilter(NO_FILTER)}
          />
        </PinnedToolbar>
      )}
      <ExpenseList
        expenses={shown}
        view={view}
        toolbarHeight={hasAny ? toolbarHeight : 0}
        header={header || null}
        empty={
          hasAny ? (
            <NoMatches filter={filter} money={money} onChange={setFilter} />
          ) : (
            <Notice
              icon="shopping-bag"
              title="No expenses yet"
              detail="Tap + to log the first one."
            >
              <TextButton
                label="Add from spreadsheet"
                onPress={() => router.navigate(routes.spreadsheet(event.id))}
              />
            </Notice>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
});
