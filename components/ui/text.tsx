import type { ReactNode } from "react";
import {
  Text as PlainText,
  StyleSheet,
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
      style={[styles[type], useTones()[tone], centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: "center" } });

const useTones = themed(
  (palette) =>
    Object.fromEntries(
      Object.entries(palette).map(([tone, color]) => [tone, { color }]),
    ) as Record<Tone, TextStyle>,
);
