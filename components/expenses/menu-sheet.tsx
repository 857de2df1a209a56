import type { ReactNode } from "react";
import { View } from "react-native";
import { Sheet } from "@/components/overlays/overlay";
import { ActionList } from "@/components/ui/action-list";
import { layout } from "@/components/ui/layout";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import {
  useHasSeveralEvents,
  useLabelOf,
  useMoney,
} from "@/hooks/data/use-overview";
import { netOf } from "@/libs/money/totals";
import type { Expense } from "@/libs/records";
import { dotted } from "@/libs/text/words";
import {
  actionsFor,
  EXPENSE_ACTIONS,
  type ExpenseAction,
} from "./expense-actions";

type Props = {
  expense: Expense;
  symbol: string;
  onAction(action: ExpenseAction): void;
  onClose(): void;
};

export function MenuSheet({
  expense,
  symbol,
  onAction,
  onClose,
}: Props): ReactNode {
  const { dayNames } = useServices();
  const about = dotted(
    useMoney(symbol).format(netOf(expense)),
    useLabelOf()(expense.categoryId).name,
    dayNames.brief(expense.date, useToday()),
  );
  const actions = actionsFor(expense, useHasSeveralEvents()).map((action) => ({
    ...EXPENSE_ACTIONS[action],
    onPress: () => onAction(action),
  }));

  return (
    <Sheet title={expense.name} subtitle={about} onClose={onClose}>
      <View style={layout.gutters}>
        <ActionList actions={actions} />
      </View>
    </Sheet>
  );
}
