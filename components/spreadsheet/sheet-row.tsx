import type { ReactNode } from "react";
import { View } from "react-native";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { VStack } from "@/components/ui/layout";
import { useListStyles } from "@/components/ui/list";
import { NameAndAmount } from "@/components/ui/name-and-amount";
import { Text } from "@/components/ui/text";
import { TickRow } from "@/components/ui/tick-row";
import { useServices } from "@/hooks/app/use-services";
import type { Money } from "@/libs/money/money";
import { netOf, owedOn } from "@/libs/money/totals";
import type { PreviewRow } from "@/libs/spreadsheet/preview";
import { dotted, spoken } from "@/libs/text/words";

type Props = {
  row: PreviewRow;
  ticked: boolean;
  money: Money;
  /** False while the order of day and month is an open question. */
  showsDates: boolean;
  /** Its category as it would be saved. */
  category: string | null;
  onToggle(): void;
};

/** A row as it would be saved, or with the reason that it would not. */
export function SheetRowView({
  row,
  ticked,
  money,
  showsDates,
  category,
  onToggle,
}: Props): ReactNode {
  const { dayNames } = useServices();
  const list = useListStyles();
  const { name, expense, reason, remark } = row;

  if (!expense) {
    return (
      <View accessible style={list.row}>
        <Icon name="circle-alert" size={22} tone="muted" />
        <VStack fill gap="hair">
          <Text type="strong" tone="muted">
            {name}
          </Text>
          <Text type="caption" tone="muted">
            {reason}
          </Text>
        </VStack>
      </View>
    );
  }

  const amount = money.format(netOf(expense));
  const owed = owedOn(expense);
  const facts = dotted(
    expense.kind === "refund" && "Refund",
    category,
    showsDates && dayNames.plain(expense.date),
    owed > 0 && `${money.format(owed)} to pay`,
    owed > 0 &&
      showsDates &&
      expense.dueDate &&
      `Due ${dayNames.plain(expense.dueDate)}`,
    remark,
  );
  const detail = (!ticked && reason) || facts;
  const tone = ticked ? "text" : "muted";

  return (
    <TickRow
      aria-label={spoken(name, amount, detail)}
      ticked={ticked}
      onPress={onToggle}
    >
      <NameAndAmount
        name={name}
        tone={tone}
        detail={
          detail !== "" && (
            <Text type="caption" tone="muted">
              {detail}
            </Text>
          )
        }
      >
        <Figure
          type="strong"
          tone={ticked && expense.kind === "refund" ? "refund" : tone}
        >
          {amount}
        </Figure>
      </NameAndAmount>
    </TickRow>
  );
}
