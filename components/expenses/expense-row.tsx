import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { GroupSlice, useListStyles } from "@/components/ui/list";
import { Tappable } from "@/components/ui/tappable";
import { themed } from "@/components/ui/theme";
import type { CategoryLabel } from "@/libs/categories/categories";
import type { Day } from "@/libs/days";
import type { Money } from "@/libs/money/money";
import { netOf } from "@/libs/money/totals";
import type { Expense } from "@/libs/records";
import { routes } from "@/libs/routes";
import { dotted, spoken } from "@/libs/text/words";
import {
  actionsFor,
  EXPENSE_ACTIONS,
  type ExpenseAction,
} from "./expense-actions";
import { ExpenseSummary, remarkOn } from "./expense-summary";
import { SwipeToDelete } from "./swipe-to-delete";
import type { RowMenu } from "./use-row-menu";

type Props = {
  expense: Expense;
  category: CategoryLabel;
  money: Money;
  today: Day;
  /** Null under a heading that names the day. */
  day: string | null;
  note: string | null;
  first: boolean;
  last: boolean;
  marked: boolean;
  hasOtherEvents: boolean;
  onAction: RowMenu["act"];
};

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  category,
  money,
  today,
  day,
  note,
  first,
  last,
  marked,
  hasOtherEvents,
  onAction,
}: Props): ReactNode {
  const list = useListStyles();
  const styles = useStyles();
  const amount = money.format(netOf(expense));
  const remark = remarkOn(expense, money, today);
  const actions = actionsFor(expense, hasOtherEvents).map((name) => ({
    name,
    label: EXPENSE_ACTIONS[name].label,
  }));

  return (
    <GroupSlice first={first} last={last}>
      <SwipeToDelete
        id={expense.id}
        onDelete={() => onAction(expense, "delete")}
      >
        {(swiping) => (
          <Tappable
            aria-label={spoken(
              expense.name,
              amount,
              remark?.text,
              category.name,
              day,
              expense.note,
            )}
            accessibilityActions={actions}
            onAccessibilityAction={({ nativeEvent }) =>
              onAction(expense, nativeEvent.actionName as ExpenseAction)
            }
            onPress={() =>
              swiping ||
              router.navigate(routes.expenseForm(expense.eventId, expense.id))
            }
            onLongPress={() => swiping || onAction(expense, "menu")}
            style={[list.row, marked && styles.marked]}
          >
            <ExpenseSummary
              name={expense.name}
              category={category}
              detail={{
                text: dotted(category.name, day, note?.replace(/\s+/g, " ")),
                tone: "muted",
              }}
              amount={amount}
              remark={remark}
            />
          </Tappable>
        )}
      </SwipeToDelete>
    </GroupSlice>
  );
});

const useStyles = themed(({ accentTint }) => ({
  marked: { backgroundColor: accentTint },
}));
