import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/ui/figure";
import { Swatch } from "@/components/ui/icon";
import { layout } from "@/components/ui/layout";
import { useListStyles } from "@/components/ui/list";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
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
  const { name, colour } = slice.category;
  const amount = money.format(slice.amountMinor);
  const share = money.formatShare(slice.share);

  return (
    <Tappable
      aria-label={spoken(name, amount, share)}
      accessibilityHint="Shows these expenses"
      onPress={onPress}
      style={[useListStyles().row, styles.row]}
    >
      <Swatch colour={colour} />
      <Text numberOfLines={1} style={layout.fill}>
        {name}
      </Text>
      <Figure type="strong" style={styles.amount}>
        {amount}
      </Figure>
      <View style={styles.share}>
        <Figure type="chip" tone="muted">
          {share}
        </Figure>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touch },
  amount: { maxWidth: "38%" },
  share: { width: 46, alignItems: "flex-end" },
});
