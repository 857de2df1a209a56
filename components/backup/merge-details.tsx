import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Figure } from "@/components/ui/figure";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { useListStyles } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/components/ui/tokens";
import { useMoney } from "@/hooks/data/use-overview";
import type { Disputed } from "@/libs/backup/merge";
import type { ImportPlan, TotalChange } from "@/libs/backup/plan";

const FATES = {
  file: "Deleted in the file, so it will be removed",
  device: "Deleted on this device, so it stays deleted",
};

function TotalRow({ name, beforeMinor, afterMinor }: TotalChange): ReactNode {
  const money = useMoney();
  const before = beforeMinor === null ? "New" : money.format(beforeMinor);
  return (
    <HStack
      accessible
      spread
      wrap
      style={[useListStyles().divided, styles.row]}
    >
      <Text style={layout.shrink}>{name}</Text>
      <Figure type="chip" tone="muted">
        {before} → <Text type="strong">{money.format(afterMinor)}</Text>
      </Figure>
    </HStack>
  );
}

function DisputedRow({
  expense,
  deletedBy,
  kept,
  onToggle,
}: Disputed & { kept: boolean; onToggle(): void }): ReactNode {
  return (
    <HStack style={[useListStyles().divided, styles.row]}>
      <VStack fill gap="hair">
        <HStack wrap>
          <Text style={layout.shrink}>{expense.name}</Text>
          <Figure type="strong">
            {useMoney().format(expense.amountMinor)}
          </Figure>
        </HStack>
        <Text type="caption" tone="muted">
          {kept ? "Will be kept" : FATES[deletedBy]}
        </Text>
      </VStack>
      <Chip
        role="checkbox"
        icon={kept ? "square-check" : "square"}
        label="Keep"
        aria-label={`Keep ${expense.name}`}
        chosen={kept}
        onPress={onToggle}
      />
    </HStack>
  );
}

type Item = string | TotalChange | Disputed;
type Props = {
  plan: ImportPlan;
  keep: ReadonlySet<string>;
  onToggleKeep(id: string): void;
  children: ReactNode;
};

const section = (heading: string, items: Item[]): Item[] =>
  items.length > 0 ? [heading, ...items] : [];

/** Under `children`, what a merge does to each event's total, and the deletions that it would apply. */
export function MergeDetails({
  plan,
  keep,
  onToggleKeep,
  children,
}: Props): ReactNode {
  function renderItem({ item }: { item: Item }): ReactElement {
    if (typeof item === "string") {
      return (
        <Text role="heading" type="label" tone="muted" style={styles.heading}>
          {item}
        </Text>
      );
    }
    if ("afterMinor" in item) return <TotalRow {...item} />;
    const { id } = item.expense;
    return (
      <DisputedRow
        {...item}
        kept={keep.has(id)}
        onToggle={() => onToggleKeep(id)}
      />
    );
  }

  return (
    <FlashList
      data={[
        ...section("Total spent", plan.totals),
        ...section("Deleted expenses", plan.disputed),
      ]}
      renderItem={renderItem}
      ListHeaderComponent={<VStack gap="gutter">{children}</VStack>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  heading: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  row: { paddingVertical: SPACE.md },
});
