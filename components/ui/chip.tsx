import type { ReactNode } from "react";
import { Icon, Swatch } from "./icon";
import type { IconName } from "./icon-set";
import { HStack, layout } from "./layout";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { themed } from "./theme";
import { RADIUS, SIZE, SPACE } from "./tokens";

type Props = Omit<TappableProps, "children"> & {
  label: string;
  icon?: IconName;
  colour?: string;
  chosen?: boolean;
  /** For a chip that stands on the page, and not on a form. */
  onPage?: boolean;
};

export function Chip({
  label,
  icon,
  colour,
  chosen,
  onPage,
  role = "button",
  ...props
}: Props): ReactNode {
  const styles = useChipStyles();
  const tone = chosen ? "accent" : "text";

  return (
    <Tappable
      aria-label={label}
      {...props}
      role={role}
      aria-checked={role === "button" ? undefined : chosen}
      style={styles.target}
    >
      <HStack
        style={[styles.pill, onPage && styles.onPage, chosen && styles.chosen]}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        {colour && <Swatch colour={colour} />}
        <Text type="chip" tone={tone} style={layout.shrink}>
          {label}
        </Text>
      </HStack>
    </Tappable>
  );
}

export const useChipStyles = themed(({ field, card, accent, accentTint }) => ({
  // The pill is slimmer than a thumb, so the target reaches past it.
  target: {
    paddingVertical: (SIZE.touch - SIZE.chip) / 2,
    maxWidth: "100%",
    flexShrink: 1,
    borderRadius: RADIUS.pill,
  },
  pill: {
    minHeight: SIZE.chip,
    minWidth: SIZE.touch,
    justifyContent: "center",
    columnGap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.hero,
    borderWidth: SIZE.border,
    borderColor: "transparent",
    backgroundColor: field,
  },
  onPage: { backgroundColor: card },
  chosen: { backgroundColor: accentTint, borderColor: accent },
}));
