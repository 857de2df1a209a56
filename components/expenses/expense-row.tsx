import { router } from "expo-router";
import { memo, useCallback, type ReactNode } from "react";
import { showToast } from "@/components/overlays/toast";
import { GroupSlice, useListStyles } from "@/components/ui/list";
import { Tappable } from "@/components/ui/tappable";
import type { CategoryLabel } from "@/libs/categories/categories";
import type { Day } from "@/libs/days";
import { explain } from "@/libs/errors";
import type { Money } from "@/libs/money/money";
import { netOf } from "@/libs/money/totals";
import type { Expense } from "@/libs/records";
import { routes } from "@/libs/routes";
import { dotted, spoken } from "@/libs/text/words";
import { ExpenseSummary, remarkOn } from "./expense-summary";
import { SwipeToDelete } from "./swipe-to-delete";

const ACTIONS = [{ name: "delete", label: "Delete expense" }];

type Props = {
  expense: Expense;
  category: CategoryLabel;
  money: Money;
  today: Day;
  /** Null under a heading that names the day. */
  day: string | null;
  first: boolean;
  last: boolean;
  onDelete(expense: Expense): Promise<void>;
};

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  category,
  money,
  today,
  day,
  first,
  last,
  onDelete,
}: Props): ReactNode {
  const list = useListStyles();
  const amount = money.format(netOf(expense));
  const remark = remarkOn(expense, money, today);

  const remove = useCallback(async () => {
    try {
      await onDelete(expense);
      return true;
    } catch (error) {
      showToast(explain(error).title);
      return false;
    }
  }, [expense, onDelete]);

  return (
    <GroupSlice first={first} last={last}>
      <SwipeToDelete id={expense.id} onDelete={remove}>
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
            accessibilityActions={ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "delete" && remove()
            }
            onPress={() =>
              swiping ||
              router.navigate(routes.expenseForm(expense.eventId, expense.id))
            }
            style={list.row}
          >
            <ExpenseSummary
              name={expense.name}
              category={category}
              detail={{
                text: dotted(category.name, day, expense.note),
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
