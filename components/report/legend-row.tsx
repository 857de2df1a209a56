import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CategoryTile } from "@/components/categories/category-tile";
import { Figure } from "@/components/ui/figure";
import { HStack, VStack } from "@/components/ui/layout";
import { leftoverWords } from "@/components/ui/leftover-words";
import { useListStyles } from "@/components/ui/list";
import { NameAndAmount } from "@/components/ui/name-and-amount";
import { ShareBar } from "@/components/ui/share-bar";
import { Tappable } from "@/components/ui/tappable";
import { usePalette } from "@/components/ui/theme";
import { SIZE } from "@/components/ui/tokens";
import { leftOfBudget } from "@/libs/categories/budgets";
import type { Money } from "@/libs/money/money";
import type { Slice } from "@/libs/report/breakdown";
import { spoken } from "@/libs/text/words";

type Props = { slice: Slice; money: Money; onPress(): void };

export function LegendRow({ slice, money, onPress }: Props): ReactNode {
  const { danger } = usePalette();
  const { category, amountMinor, budgetMinor } = slice;
  const amount = money.format(amountMinor);
  const share = slice.share === null ? null : money.formatShare(slice.share);
  const left = budgetMinor > 0 && leftOfBudget(budgetMinor, amountMinor, money);

  return (
    <Tappable
      aria-label={spoken(
        category.name,
        amount,
        share,
        left && left.lead + left.rest,
      )}
      accessibilityHint="Shows these expenses"
      onPress={onPress}
      style={useListStyles().row}
    >
      <CategoryTile category={category} size={SIZE.smallTile} />
      <VStack fill gap="xs">
        <HStack>
          <NameAndAmount name={category.name} type="body">
            <HStack wrap gap="xs" style={styles.figures}>
              <Figure type="strong">{amount}</Figure>
              <Figure type="detail" tone="muted" style={styles.share}>
                {share}
              </Figure>
            </HStack>
          </NameAndAmount>
        </HStack>
        {left && (
          <>
            <ShareBar
              whole={budgetMinor}
              parts={[
                {
                  size: amountMinor,
                  colour: left.over ? danger : category.colour,
                },
              ]}
            />
            <Figure type="caption" tone="muted">
              {leftoverWords(left)}
            </Figure>
          </>
        )}
      </VStack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  figures: { flexShrink: 1, justifyContent: "flex-end" },
  share: { minWidth: 46, textAlign: "right" },
});
