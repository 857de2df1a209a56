import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Figure } from "@/components/ui/figure";
import { HStack, layout } from "@/components/ui/layout";
import { useListStyles } from "@/components/ui/list";
import { NameAndAmount } from "@/components/ui/name-and-amount";
import { Tappable } from "@/components/ui/tappable";
import { SIZE } from "@/components/ui/tokens";
import type { Money } from "@/libs/money/money";
import type { Slice } from "@/libs/report/breakdown";
import { spoken } from "@/libs/text/words";

export function LegendRow({
  slice,
  money,
  onPress,
}: {
  slice: Slice;
  money: Money;
  onPress(): void;
}): ReactNode {
  const { name } = slice.category;
  const amount = money.format(slice.amountMinor);
  const share = slice.share === null ? null : money.formatShare(slice.share);

  return (
    <Tappable
      aria-label={spoken(name, amount, share)}
      accessibilityHint="Shows these expenses"
      onPress={onPress}
      style={[useListStyles().row, styles.row]}
    >
      <CategoryTile category={slice.category} size={SIZE.smallTile} />
      <NameAndAmount name={name} type="body">
        <HStack wrap style={layout.shrink}>
          <Figure type="strong">{amount}</Figure>
          <Figure type="chip" tone="muted" style={styles.share}>
            {share}
          </Figure>
        </HStack>
      </NameAndAmount>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch },
  share: { minWidth: 46, textAlign: "right" },
});
