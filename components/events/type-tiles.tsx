import type { ReactNode } from "react";
import { Field } from "@/components/fields/field";
import { useChipStyles } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { HStack, layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SIZE, SPACE } from "@/components/ui/tokens";
import { EVENT_TYPE_NAMES } from "@/libs/events/describe";
import { EVENT_TYPES, type EventType } from "@/libs/records";
import { EVENT_ICONS } from "./event-icons";

export function TypeTiles({
  value,
  onChange,
}: {
  value: EventType;
  onChange(type: EventType): void;
}): ReactNode {
  const styles = useStyles();
  const { chosen } = useChipStyles();
  return (
    <Field label="Type">
      <HStack wrap role="radiogroup" aria-label="Type" style={styles.tiles}>
        {EVENT_TYPES.map((type) => {
          const tone = type === value ? "accent" : "text";
          return (
            <Tappable
              key={type}
              role="radio"
              aria-label={EVENT_TYPE_NAMES[type]}
              aria-checked={type === value}
              onPress={() => onChange(type)}
              style={[layout.centred, styles.tile, type === value && chosen]}
            >
              <Icon name={EVENT_ICONS[type]} tone={tone} />
              <Text type="badge" tone={tone} centred style={styles.name}>
                {EVENT_TYPE_NAMES[type]}
              </Text>
            </Tappable>
          );
        })}
      </HStack>
    </Field>
  );
}

const useStyles = themed(({ field }) => ({
  tiles: { columnGap: SPACE.xs, rowGap: SPACE.xs },
  tile: {
    flexGrow: 1,
    gap: 6,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: SIZE.border,
    borderColor: field,
    backgroundColor: field,
  },
  name: { minWidth: SIZE.touch, paddingHorizontal: 3, letterSpacing: -0.2 },
}));
