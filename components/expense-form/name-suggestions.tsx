import { useDeferredValue, useMemo, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { HStack, layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { SIZE, SPACE, TYPE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { useLabelOf } from "@/hooks/data/use-overview";
import type { Money } from "@/libs/money/money";
import { dotted } from "@/libs/text/words";
import {
  suggestionsFor,
  type Purchase,
  type Purchases,
} from "@/libs/view/suggestions";

type Props = {
  purchases: Purchases;
  /** Null for a name that needs no help. */
  typed: string | null;
  money: Money;
  onPick(purchase: Purchase): void;
};

/** A row that keeps its height when it has none, so that nothing moves under the thumb. */
export function NameSuggestions({
  purchases,
  typed,
  money,
  onPick,
}: Props): ReactNode {
  const labelOf = useLabelOf();
  const settled = useDeferredValue(typed);
  const suggestions = useMemo(
    () => (settled === null ? [] : suggestionsFor(settled, purchases)),
    [settled, purchases],
  );
  const minHeight = Math.max(
    SIZE.touch,
    TYPE.chip.fontSize * 1.25 * useViewport().fontScale + SPACE.lg,
  );

  const labelFor = ({ latest, own }: Purchase): string =>
    dotted(
      latest.name,
      own
        ? money.format(latest.amountMinor)
        : latest.categoryId && labelOf(latest.categoryId).name,
    );

  return (
    <View style={[styles.row, { minHeight }]}>
      {suggestions.length === 0 ? (
        <Text aria-hidden type="label" tone="muted" style={styles.label}>
          Amount
        </Text>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <HStack role="group" aria-label="Used before" style={layout.gutters}>
            {suggestions.map((purchase) => (
              <Chip
                key={purchase.latest.id}
                icon="history"
                label={labelFor(purchase)}
                onPress={() => onPick(purchase)}
              />
            ))}
          </HStack>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end", marginHorizontal: -SPACE.gutter },
  label: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
});
