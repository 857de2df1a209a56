import type { ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ModalList } from "@/components/screen/modal-list";
import { TextButton } from "@/components/ui/button";
import { GroupSlice } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import type { Wording } from "@/libs/backup/describe-difference";
import type { MergeChoices } from "@/libs/backup/merge";
import type { EventPlan, ImportPlan } from "@/libs/backup/plan";
import { previewLines, type PreviewLine } from "@/libs/backup/preview-lines";
import { labelsFrom } from "@/libs/categories/categories";
import { toggled } from "@/libs/collections";
import { createMoney } from "@/libs/money/money";
import type { Category } from "@/libs/records";
import { formatCount } from "@/libs/text/words";
import { DifferenceRow, EventPlanRow } from "./plan-rows";

type Props = {
  plan: ImportPlan;
  choices: MergeChoices;
  /** The device's own. */
  categories: Category[];
  onChoose(change: Partial<MergeChoices>): void;
  children: ReactNode;
};

/** Under `children`, what an import does to each event. */
export function PlanList({
  plan,
  choices,
  categories,
  onChoose,
  children,
}: Props): ReactNode {
  const { locale, dayNames } = useServices();
  const today = useToday();
  const [unfolded, setUnfolded] = useState<string[]>([]);
  const lines = useMemo(
    () => previewLines(plan.events, unfolded),
    [plan, unfolded],
  );
  const labelOf = labelsFrom([
    ...categories,
    ...(plan.changes.put?.categories ?? []),
  ]);

  const wordingFor = ({ event, before }: EventPlan): Wording => ({
    moneyBefore: createMoney(locale, (before ?? event).currencySymbol),
    money: createMoney(locale, event.currencySymbol),
    labelOf,
    nameDay: (day) => dayNames.short(day, today),
  });
  const toggle = (choice: keyof MergeChoices, id: string): void =>
    onChoose({ [choice]: new Set(toggled([...choices[choice]], id)) });

  function rowFor(line: PreviewLine): ReactNode {
    const { id } = line.of.event;
    switch (line.type) {
      case "heading":
        return (
          <EventPlanRow
            plan={line.of}
            wording={wordingFor(line.of)}
            included={plan.mode === "merge" ? !choices.skip.has(id) : null}
            onToggle={() => toggle("skip", id)}
          />
        );
      case "difference":
        return (
          <DifferenceRow
            difference={line.difference}
            wording={wordingFor(line.of)}
            keep={choices.keep}
            onToggleKeep={(expenseId) => toggle("keep", expenseId)}
          />
        );
      case "fold":
        return (
          <TextButton
            label={`Show ${formatCount(line.hidden)} more`}
            onPress={() => setUnfolded([...unfolded, line.key])}
          />
        );
    }
  }

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<PreviewLine>): ReactElement {
    const last = lines[index + 1]?.of !== item.of;
    return (
      <View style={last && styles.eventEnd}>
        <GroupSlice onCard first={item.type === "heading"} last={last}>
          {rowFor(item)}
        </GroupSlice>
      </View>
    );
  }

  return (
    <ModalList
      data={lines}
      renderItem={renderItem}
      getItemType={({ type }) => type}
      ListFooterComponent={
        <Text type="caption" tone="muted">
          You can undo an import from Settings.
        </Text>
      }
    >
      {children}
      {lines.length > 0 && (
        <Text role="heading" type="label" tone="muted">
          What changes
        </Text>
      )}
    </ModalList>
  );
}

const styles = StyleSheet.create({ eventEnd: { paddingBottom: SPACE.md } });
