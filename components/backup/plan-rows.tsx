import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-set";
import { HStack, VStack } from "@/components/ui/layout";
import { useListStyles } from "@/components/ui/list";
import { Strong, Text } from "@/components/ui/text";
import { TickRow } from "@/components/ui/tick-row";
import {
  describeDifference,
  describeTotals,
  type Wording,
} from "@/libs/backup/describe-difference";
import type { Difference } from "@/libs/backup/differences";
import type { EventPlan } from "@/libs/backup/plan";

type EventProps = {
  plan: EventPlan;
  wording: Wording;
  /** Null where an event cannot be left out. */
  included: boolean | null;
  onToggle(): void;
};

export function EventPlanRow({
  plan,
  wording,
  included,
  onToggle,
}: EventProps): ReactNode {
  const { row } = useListStyles();
  const [lead, outcome] =
    included === false ? ["Left out", ""] : describeTotals(plan, wording);
  const words = (
    <VStack fill gap="hair">
      <Text type="strong">{plan.event.name}</Text>
      <Figure type="caption" tone="muted">
        {lead}
        <Strong tone="text">{outcome}</Strong>
      </Figure>
    </VStack>
  );

  return included === null ? (
    <View accessible style={row}>
      {words}
    </View>
  ) : (
    <TickRow
      aria-label={plan.event.name}
      accessibilityHint={lead + outcome}
      ticked={included}
      onPress={onToggle}
    >
      {words}
    </TickRow>
  );
}

const SIGNS: Record<Difference["type"], [IconName, spoken: string]> = {
  event: ["pencil", "Changed"],
  budget: ["pencil", "Changed"],
  changed: ["pencil", "Changed"],
  disputed: ["minus", "Deleted"],
  restored: ["undo-2", "Brought back"],
  added: ["plus", "Added"],
};

type DifferenceProps = {
  difference: Difference;
  wording: Wording;
  keep: ReadonlySet<string>;
  onToggleKeep(expenseId: string): void;
};

export function DifferenceRow({
  difference,
  wording,
  keep,
  onToggleKeep,
}: DifferenceProps): ReactNode {
  const { title, detail } = describeDifference(difference, wording);
  const disputed = difference.type === "disputed" ? difference.expense : null;
  const kept = disputed !== null && keep.has(disputed.id);
  const [icon, meaning] = kept
    ? (["check", "Kept"] as const)
    : SIGNS[difference.type];

  return (
    <HStack wrap style={useListStyles().row}>
      <View accessible role="img" aria-label={meaning} style={styles.sign}>
        <Icon name={icon} size={16} tone="muted" />
      </View>
      <VStack accessible gap="hair" style={styles.words}>
        <Text>{title}</Text>
        <Figure type="caption" tone="muted">
          {detail}
        </Figure>
      </VStack>
      {disputed && (
        <Chip
          onPage
          role="checkbox"
          label="Keep"
          aria-label={`Keep ${disputed.name}`}
          chosen={kept}
          onPress={() => onToggleKeep(disputed.id)}
        />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  sign: { width: 22, alignItems: "center" },
  words: { flexGrow: 1, flexBasis: "55%" },
});
