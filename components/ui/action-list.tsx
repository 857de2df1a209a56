import type { ReactNode } from "react";
import { Icon } from "./icon";
import type { IconName } from "./icon-set";
import { layout } from "./layout";
import { Group, useListStyles } from "./list";
import { Tappable } from "./tappable";
import { Text } from "./text";

export type ListAction = {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress(): void;
};

/** Plain rows of things to do, for a sheet or the end of a form. */
export function ActionList({ actions }: { actions: ListAction[] }): ReactNode {
  const { row } = useListStyles();
  return (
    <Group onCard>
      {actions.map(({ label, icon, danger, onPress }) => {
        const tone = danger ? "danger" : "text";
        return (
          <Tappable key={label} onPress={onPress} style={row}>
            <Icon name={icon} tone={tone} />
            <Text tone={tone} style={layout.fill}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </Group>
  );
}
