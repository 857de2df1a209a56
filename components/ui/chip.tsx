import type { ReactNode } from "react";
import { FittedText } from "./fitted-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-set";
import { HStack } from "./layout";
import { Tappable, type TappableProps } from "./tappable";
import { themed } from "./theme";
import { RADIUS, SIZE, SPACE } from "./tokens";

type Props = Omit<TappableProps, "children"> & {
  /** A chip that is only an icon needs an `aria-label` in its place. */
  label?: string;
  icon?: IconName;
  /** Takes the place of the icon. */
  lead?: ReactNode;
  chosen?: boolean;
  /** For a chip that stands on the page, and not on a form. */
  onPage?: boolean;
  /** For each word, where chips must share a line. */
  room?: number;
};

export function Chip({
  label,
  icon,
  lead,
  chosen,
  onPage,
  room,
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
        {icon ? <Icon name={icon} size={15} tone={tone} /> : lead}
        {label && (
          <FittedText type="chip" tone={tone} room={room}>
            {label}
          </FittedText>
        )}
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
