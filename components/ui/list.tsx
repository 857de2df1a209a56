import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { dotted } from "@/libs/text/words";
import { Icon, IconTile } from "./icon";
import type { IconName } from "./icon-set";
import { HStack, layout, VStack } from "./layout";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";
import { themed } from "./theme";
import { RADIUS, SIZE, SPACE } from "./tokens";

/** A card of rows, with a line between each two. */
export function Group({
  title,
  footnote,
  onCard,
  children,
}: {
  title?: string;
  footnote?: string;
  /** For a group that stands on a form or a sheet, and not on the page. */
  onCard?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useListStyles();
  return (
    <VStack>
      {title && (
        <Text
          role="heading"
          type="label"
          tone="muted"
          style={!onCard && layout.gutters}
        >
          {title}
        </Text>
      )}
      <View style={[styles.card, onCard && styles.onCard]}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View
            style={
              index > 0 && [styles.divided, onCard && styles.dividedOnCard]
            }
          >
            {child}
          </View>
        ))}
      </View>
      {footnote && (
        <Text type="caption" tone="muted" style={layout.gutters}>
          {footnote}
        </Text>
      )}
    </VStack>
  );
}

type SliceProps = {
  first: boolean;
  last: boolean;
  onCard?: boolean;
  children: ReactNode;
};

/** One row's part of a `Group`, for a list that is too long to mount whole. */
export function GroupSlice({
  first,
  last,
  onCard,
  children,
}: SliceProps): ReactNode {
  const styles = useListStyles();
  return (
    <View
      style={[
        styles.slice,
        styles.divided,
        onCard && [styles.onCard, styles.dividedOnCard],
        first && styles.first,
        last && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

type Props = Omit<TappableProps, "children"> & {
  label: string;
  hint?: string;
  value?: string;
  icon?: IconName;
  /** Takes the place of the icon. */
  lead?: ReactNode;
  /** Takes the place of the chevron. */
  trail?: ReactNode;
  danger?: boolean;
};

const CHEVRON = <Icon name="chevron-right" size={18} tone="muted" />;

export function ListRow({
  label,
  hint,
  value,
  icon,
  lead,
  trail = CHEVRON,
  danger,
  ...props
}: Props): ReactNode {
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={dotted(value, hint)}
      {...props}
      style={useListStyles().row}
    >
      {icon ? (
        <IconTile
          name={icon}
          size={SIZE.smallTile}
          tone={danger ? "danger" : "accent"}
        />
      ) : (
        lead
      )}
      <VStack fill gap="hair">
        <HStack spread wrap>
          <Text tone={danger ? "danger" : "text"} style={layout.shrink}>
            {label}
          </Text>
          {value !== undefined && <Text tone="muted">{value}</Text>}
        </HStack>
        {hint && (
          <Text type="caption" tone="muted">
            {hint}
          </Text>
        )}
      </VStack>
      {trail}
    </Tappable>
  );
}

export const useListStyles = themed(
  ({ card, field, separator, fieldSeparator }) => ({
    card: {
      borderRadius: RADIUS.card,
      backgroundColor: card,
      overflow: "hidden",
    },
    onCard: { backgroundColor: field },
    divided: { borderTopWidth: 1, borderTopColor: separator },
    dividedOnCard: { borderTopColor: fieldSeparator },
    slice: { backgroundColor: card, overflow: "hidden" },
    first: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
      // Unseen and not absent: a list overlooks a reused row growing by one point.
      borderTopColor: "transparent",
    },
    last: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    row: {
      minHeight: SIZE.row,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.md,
      paddingHorizontal: SPACE.gutter,
      paddingVertical: 10,
      outlineOffset: -SPACE.hair,
    },
  }),
);
