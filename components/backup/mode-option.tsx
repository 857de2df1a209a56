import type { ReactNode } from "react";
import { useChipStyles } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { VStack } from "@/components/ui/layout";
import { useListStyles } from "@/components/ui/list";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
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
  const losesEvents = chosen && plan.removed.events > 0;

  return (
    <Tappable
      role="radio"
      aria-label={NAMES[plan.mode]}
      accessibilityHint={description}
      aria-checked={chosen}
      onPress={onPress}
      style={[useListStyles().row, useStyles().option, chosen && chip.chosen]}
    >
      <Icon
        name={chosen ? "circle-check" : "circle"}
        tone={chosen ? "accent" : "muted"}
      />
      <VStack fill gap="hair">
        <Text type="strong">{NAMES[plan.mode]}</Text>
        <Text type="caption" tone={losesEvents ? "danger" : "muted"}>
          {description}
        </Text>
      </VStack>
    </Tappable>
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
