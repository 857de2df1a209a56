import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FittedText } from "./fitted-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-set";
import { layout } from "./layout";
import { Tappable, type TappableProps } from "./tappable";
import { themed, usePalette } from "./theme";
import { RADIUS, SIZE, SPACE, type Tone } from "./tokens";

const LOOKS = {
  primary: { ground: "accent", ink: "onAccent" },
  tinted: { ground: "accentTint", ink: "accent" },
  neutral: { ground: "field", ink: "text" },
  danger: { ground: "dangerTint", ink: "danger" },
  destructive: { ground: "danger", ink: "onDanger" },
} satisfies Record<string, { ground: Tone; ink: Tone }>;

/** With large text, Cancel and Save must still leave room for a title between them. */
const ONE_WORD_ROOM = 76;

type Props = Omit<TappableProps, "children"> & { label: string };

export function Button({
  label,
  look = "primary",
  room,
  style,
  ...props
}: Props & {
  look?: keyof typeof LOOKS;
  /** The width that its label must keep to, on one line. */
  room?: number;
}): ReactNode {
  const { ground, ink } = LOOKS[look];
  return (
    <Tappable
      {...props}
      style={[
        layout.centred,
        useStyles().button,
        { backgroundColor: usePalette()[ground] },
        style,
      ]}
    >
      <FittedText
        type="strong"
        tone={ink}
        room={room}
        lines={room ? 1 : undefined}
        centred
      >
        {label}
      </FittedText>
    </Tappable>
  );
}

export function TextButton({
  label,
  bold,
  style,
  ...props
}: Props & { bold?: boolean }): ReactNode {
  return (
    <Tappable {...props} style={[layout.centred, useStyles().text, style]}>
      <FittedText
        type={bold ? "header" : "body"}
        tone="accent"
        room={label.includes(" ") ? undefined : ONE_WORD_ROOM}
        centred
      >
        {label}
      </FittedText>
    </Tappable>
  );
}

/** `bare` drops the round card, for a button inside a field or another card. */
export function IconButton({
  label,
  icon,
  bare,
  ...props
}: Props & { icon: IconName; bare?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[layout.centred, styles.icon, !bare && styles.round]}
    >
      <Icon name={icon} tone={bare ? "muted" : "text"} />
    </Tappable>
  );
}

/** Place it before a list, so that a keyboard or screen reader need not pass every row to reach it. */
export function FloatingButton({ label, ...props }: Props): ReactNode {
  const bottom = useSafeAreaInsets().bottom + SPACE.lg;
  return (
    <Tappable
      {...props}
      aria-label={label}
      style={[layout.centred, useStyles().floating, { bottom }]}
    >
      <Icon name="plus" size={26} tone="onAccent" />
    </Tappable>
  );
}

const useStyles = themed(({ card, accent, hero }) => ({
  button: {
    minHeight: SIZE.button,
    maxWidth: "100%",
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
  },
  text: { minHeight: SIZE.touch, minWidth: SIZE.touch, maxWidth: "100%" },
  icon: { width: SIZE.touch, height: SIZE.touch, borderRadius: RADIUS.pill },
  round: { backgroundColor: card },
  floating: {
    position: "absolute",
    zIndex: 1,
    right: SPACE.lg,
    width: SIZE.fab,
    height: SIZE.fab,
    borderRadius: RADIUS.pill,
    backgroundColor: accent,
    boxShadow: `0 6px 16px ${hero}59`,
  },
}));
