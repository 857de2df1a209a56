import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import {
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard } from "react-native";
import Animated from "react-native-reanimated";
import { useOpenEvent } from "@/components/event-detail/event-context";
import { useCollapseOnScroll } from "@/components/event-detail/use-collapse";
import { useListPadding } from "@/components/screen/screen";
import { ListHeading } from "@/components/ui/list-heading";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import {
  useHasSeveralEvents,
  useLabelOf,
  useMoney,
} from "@/hooks/data/use-overview";
import type { Expense } from "@/libs/records";
import { isExpense, type ListItem } from "@/libs/view/day-groups";
import { noteExcerpt } from "@/libs/view/search";
import type { ViewPrefs } from "@/libs/view/view-prefs";
import { justSavedAtom } from "@/state/just-saved";
import { ExpenseRow } from "./expense-row";
import { RowFinder } from "./row-finder";
import { useListItems } from "./use-list-items";
import { useRowMenu } from "./use-row-menu";

const AnimatedList = Animated.createAnimatedComponent(FlashList<ListItem>);

/** How far past the screen rows are mounted. */
const DRAW_DISTANCE = 200;

/** Mounted in one pass. The list would otherwise measure its way there two rows at a time. */
const FIRST_SCREENFUL = 8;

const keyOf = (item: ListItem): string =>
  isExpense(item) ? item.id : item.day;
const kindOf = (item: ListItem): string =>
  isExpense(item) ? "expense" : "day";

type Props = {
  expenses: readonly Expense[];
  view: ViewPrefs;
  toolbarHeight: number;
  header: ReactElement | null;
  empty: ReactElement;
};

export function ExpenseList({
  expenses,
  view,
  toolbarHeight,
  header,
  empty,
}: Props): ReactNode {
  const { dayNames } = useServices();
  const { event, collapse } = useOpenEvent();
  const money = useMoney(event.currencySymbol);
  const labelOf = useLabelOf();
  const today = useToday();
  const hasOtherEvents = useHasSeveralEvents();
  const { act, sheet } = useRowMenu(event);
  const onScroll = useCollapseOnScroll(collapse);

  const byDay = view.sortField === "date";
  const markedId = useAtomValue(justSavedAtom);
  const [items, lengthen] = useListItems(expenses, byDay, markedId);
  const markedIndex = markedId
    ? items.findIndex((item) => keyOf(item) === markedId)
    : -1;

  const list = useRef<FlashListRef<ListItem>>(null);
  useLayoutEffect(() => list.current?.scrollToTop(), [view]);
  const summaryHeight = collapse.inset + toolbarHeight;
  const paddingTop = summaryHeight - (collapse.held ? collapse.range : 0);

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<ListItem>): ReactElement {
    if (!isExpense(item)) {
      return (
        <ListHeading
          title={dayNames.brief(item.day, today)}
          amount={money.format(item.subtotalMinor)}
          first={index === 0}
        />
      );
    }
    return (
      <ExpenseRow
        expense={item}
        category={labelOf(item.categoryId)}
        money={money}
        today={today}
        day={byDay ? null : dayNames.brief(item.date, today)}
        first={!isExpense(items[index - 1])}
        last={!isExpense(items[index + 1])}
        note={noteExcerpt(item, view.filter.text)}
        marked={index === markedIndex}
        hasOtherEvents={hasOtherEvents}
        onAction={act}
      />
    );
  }

  return (
    <>
      <AnimatedList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={kindOf}
        onScroll={onScroll}
        onEndReached={lengthen}
        onEndReachedThreshold={4}
        drawDistance={DRAW_DISTANCE}
        overrideProps={{ initialDrawBatchSize: FIRST_SCREENFUL }}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={{ ...useListPadding(), paddingTop }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {markedIndex >= 0 && (
        <RowFinder
          key={markedId}
          list={list}
          index={markedIndex}
          summaryHeight={summaryHeight}
        />
      )}
      {sheet}
    </>
  );
}
