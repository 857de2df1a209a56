import type { ReactNode } from "react";
import { Icon } from "./icon";
import { layout } from "./layout";
import { Group, useListStyles } from "./list";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";

type Props = TappableProps & { ticked: boolean; children: ReactNode };

/** A list row that is ticked and unticked. */
export function TickRow({
  ticked,
  style,
  children,
  ...props
}: Props): ReactNode {
  return (
    <Tappable
      role="checkbox"
      {...props}
      aria-checked={ticked}
      style={[useListStyles().row, style]}
    >
      <Icon
        name={ticked ? "circle-check" : "circle"}
        size={22}
        tone={ticked ? "accent" : "muted"}
      />
      {children}
    </Tappable>
  );
}

type OptionProps = {
  label: string;
  ticked: boolean;
  onChange(ticked: boolean): void;
};

/** One such row on its own, in a form. */
export function TickOption({
  label,
  ticked,
  onChange,
}: OptionProps): ReactNode {
  return (
    <Group onCard>
      <TickRow ticked={ticked} onPress={() => onChange(!ticked)}>
        <Text style={layout.fill}>{label}</Text>
      </TickRow>
    </Group>
  );
}
