import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Figure } from "@/components/ui/figure";
import { VStack } from "@/components/ui/layout";
import { NameAndAmount } from "@/components/ui/name-and-amount";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/components/ui/tokens";
import type { CategoryLabel } from "@/libs/categories/categories";
import type { Day } from "@/libs/days";
import type { Money } from "@/libs/money/money";
import { isOverdue, owedOn, type Charge } from "@/libs/money/totals";

export type Remark = { text: string; tone: Tone };

/** What stands under the amount of a refund or an unpaid expense. */
export function remarkOn(
  expense: Charge,
  money: Money,
  today: Day,
): Remark | null {
  if (expense.kind === "refund") return { text: "Refund", tone: "refund" };
  if (owedOn(expense) === 0) return null;
  const owed = money.format(owedOn(expense));
  return isOverdue(expense.dueDate, today)
    ? { text: `${owed} to pay, overdue`, tone: "danger" }
    : { text: `${owed} to pay`, tone: "accent" };
}

export type ExpenseSummaryProps = {
  name: string;
  category: CategoryLabel;
  detail: Remark;
  amount: string;
  remark: Remark | null;
};

/** The contents of an expense's row, wherever it is listed. */
export function ExpenseSummary({
  name,
  category,
  detail,
  amount,
  remark,
}: ExpenseSummaryProps): ReactNode {
  return (
    <>
      <CategoryTile category={category} />
      <NameAndAmount
        name={name}
        detail={
          <Text type="caption" tone={detail.tone} numberOfLines={2}>
            {detail.text}
          </Text>
        }
      >
        <VStack gap="hair" style={styles.amount}>
          <Figure
            type="strong"
            tone={remark?.tone === "refund" ? "refund" : "text"}
          >
            {amount}
          </Figure>
          {remark && (
            <Figure type="badge" tone={remark.tone}>
              {remark.text}
            </Figure>
          )}
        </VStack>
      </NameAndAmount>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: "flex-end", maxWidth: "100%" },
});
