import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import type { SpendingProps } from "@/components/event-detail/with-spending";
import { ExpenseSummary } from "@/components/expenses/expense-summary";
import { Notice } from "@/components/screen/notice";
import {
  Screen,
  ScreenHeader,
  useListPadding,
} from "@/components/screen/screen";
import { GroupSlice, useListStyles } from "@/components/ui/list";
import { ListHeading } from "@/components/ui/list-heading";
import { Tappable } from "@/components/ui/tappable";
import { SPACE } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import { useLabelOf, useMoney } from "@/hooks/data/use-overview";
import { distanceTo, type Day } from "@/libs/days";
import type { Money } from "@/libs/money/money";
import { isOverdue, owedOn } from "@/libs/money/totals";
import type { Expense } from "@/libs/records";
import { routes } from "@/libs/routes";
import { dotted, spoken } from "@/libs/text/words";
import { isExpense } from "@/libs/view/day-groups";
import { toPayItems, type DueHeading } from "@/libs/view/to-pay";

type RowProps = { expense: Expense; money: Money; today: Day };

function ToPayRow({ expense, money, today }: RowProps): ReactNode {
  const { dayNames } = useServices();
  const { id, eventId, name, dueDate } = expense;
  const category = useLabelOf()(expense.categoryId);
  const owed = money.format(owedOn(expense));
  const whole = `of ${money.format(expense.amountMinor)}`;
  const due =
    dueDate &&
    dotted(`Due ${dayNames.short(dueDate, today)}`, distanceTo(dueDate, today));

  return (
    <Tappable
      aria-label={spoken(name, `${owed} to pay ${whole}`, due)}
      accessibilityHint="Records a payment"
      onPress={() => router.navigate(routes.payment(eventId, id))}
      style={useListStyles().row}
    >
      <ExpenseSummary
        name={name}
        category={category}
        detail={{
          text: due ?? category.name,
          tone: isOverdue(dueDate, today) ? "danger" : "muted",
        }}
        amount={owed}
        remark={{ text: whole, tone: "muted" }}
      />
    </Tappable>
  );
}

export function ToPayScreen({ event, spending }: SpendingProps): ReactNode {
  const money = useMoney(event.currencySymbol);
  const today = useToday();
  const items = toPayItems(spending.expenses, today);

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<DueHeading | Expense>): ReactElement {
    return isExpense(item) ? (
      <GroupSlice
        first={!isExpense(items[index - 1])}
        last={!isExpense(items[index + 1])}
      >
        <ToPayRow expense={item} money={money} today={today} />
      </GroupSlice>
    ) : (
      <ListHeading
        title={item.title}
        amount={money.format(item.owedMinor)}
        first={index === 0}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="To pay" subtitle={event.name} />
      <FlashList
        data={items}
        renderItem={renderItem}
        getItemType={(item) => (isExpense(item) ? "expense" : "heading")}
        ListEmptyComponent={
          <Notice icon="circle-check" title="Everything is paid" />
        }
        contentContainerStyle={{ ...useListPadding(), paddingTop: SPACE.sm }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
