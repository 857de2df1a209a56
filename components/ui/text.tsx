import type { ReactNode } from "react";
import {
  StyleSheet,
  Text as PlainText,
  type TextProps as PlainTextProps,
  type TextStyle,
} from "react-native";
import { themed } from "./theme";
import { TYPE, type Tone, type TypeRole } from "./tokens";

export type TextProps = PlainTextProps & {
  type?: TypeRole;
  tone?: Tone;
  centred?: boolean;
};

export function Text({
  type = "body",
  tone = "text",
  centred,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <PlainText
      {...props}
      style={[
        styles[type],
        useTones()[tone],
        centred ? styles.centred : styles.leading,
        style,
      ]}
    />
  );
}

/** Words that stand out inside a `Text`, at its size. */
export function Strong({
  tone,
  children,
}: Pick<TextProps, "tone" | "children">): ReactNode {
  const tones = useTones();
  return (
    <PlainText style={[styles.emphasis, tone && tones[tone]]}>
      {children}
    </PlainText>
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  centred: { textAlign: "center" },
  // Left to itself, a name in a right-to-left script would cross its row.
  leading: { textAlign: "left" },
  emphasis: { fontFamily: TYPE.strong.fontFamily },
});

const useTones = themed(
  (palette) =>
    Object.fromEntries(
      Object.entries(palette).map(([tone, color]) => [tone, { color }]),
    ) as Record<Tone, TextStyle>,
);
