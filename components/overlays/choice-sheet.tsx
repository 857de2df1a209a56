import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-set";
import { ListRow } from "@/components/ui/list";
import { Sheet } from "./overlay";

type Props<Value> = {
  title: string;
  options: { value: Value; label: string; hint?: string; icon?: IconName }[];
  isChosen(value: Value): boolean;
  onChoose(value: Value): void;
  onClose(): void;
};

/** One choice among a few, which closes as it is made. */
export function ChoiceSheet<Value>({
  title,
  options,
  isChosen,
  onChoose,
  onClose,
}: Props<Value>): ReactNode {
  function choose(value: Value): void {
    onClose();
    onChoose(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            role="radio"
            aria-checked={isChosen(value)}
            trail={isChosen(value) && <Icon name="check" tone="accent" />}
            onPress={() => choose(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
