import type { ReactNode } from "react";
import { useChipStyles } from "@/components/ui/chip";
import { VStack } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { TickRow } from "@/components/ui/tick-row";
import { RADIUS, SIZE, SPACE } from "@/components/ui/tokens";
import { describePlan } from "@/libs/backup/describe";
import type { ImportPlan } from "@/libs/backup/plan";

const NAMES = { merge: "Merge", replace: "Replace all data" };

export function ModeOption({
  plan,
  chosen,
  onPress,
}: {
  plan: ImportPlan;
  chosen: boolean;
  onPress(): void;
}): ReactNode {
  const chip = useChipStyles();
  const description = describePlan(plan);
  const losesEvents = chosen && Boolean(plan.removed.events);

  return (
    <TickRow
      role="radio"
      aria-label={NAMES[plan.mode]}
      accessibilityHint={description}
      ticked={chosen}
      onPress={onPress}
      style={[useStyles().option, chosen && chip.chosen]}
    >
      <VStack fill gap="hair">
        <Text type="strong">{NAMES[plan.mode]}</Text>
        <Text type="caption" tone={losesEvents ? "danger" : "muted"}>
          {description}
        </Text>
      </VStack>
    </TickRow>
  );
}

const useStyles = themed(({ separator }) => ({
  option: {
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: SIZE.border,
    borderColor: separator,
  },
}));
