import { router } from "expo-router";
import { memo, useCallback, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { showToast } from "@/components/overlays/toast";
import { Figure } from "@/components/ui/figure";
import { useListStyles } from "@/components/ui/list";
import { NameAndAmount } from "@/components/ui/name-and-amount";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { RADIUS } from "@/components/ui/tokens";
import type { CategoryLabel } from "@/libs/categories/categories";
import { explain } from "@/libs/errors";
import type { Expense } from "@/libs/records";
import { routes } from "@/libs/routes";
import { dotted, spoken } from "@/libs/text/words";
import { CategoryTile } from "./category-tile";
import { SwipeToDelete } from "./swipe-to-delete";

const ACTIONS = [{ name: "delete", label: "Delete expense" }];

type Props = {
  expense: Expense;
  category: CategoryLabel;
  amount: string;
  /** Null under a heading that names the day. */
  day: string | null;
  first: boolean;
  last: boolean;
  onDelete(expense: Expense): Promise<void>;
};

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  category,
  amount,
  day,
  first,
  last,
  onDelete,
}: Props): ReactNode {
  const list = useListStyles();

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
    <View style={[styles.frame, first && styles.first, last && styles.last]}>
      <SwipeToDelete id={expense.id} onDelete={remove}>
        {(swiping) => (
          <Tappable
            aria-label={spoken(
              expense.name,
              amount,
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
            style={[list.row, list.divided, first && styles.undivided]}
          >
            <CategoryTile category={category} />
            <NameAndAmount
              name={expense.name}
              detail={
                <Text type="caption" tone="muted" numberOfLines={2}>
                  {dotted(category.name, day, expense.note)}
                </Text>
              }
            >
              <Figure type="strong">{amount}</Figure>
            </NameAndAmount>
          </Tappable>
        )}
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  // Unseen and not absent: the list overlooks a reused row growing by one point.
  undivided: { borderTopColor: "transparent" },
});
