import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, type TextStyle } from "react-native";
import { Text, type TextProps } from "./text";
import { widthInEms } from "./text-width";
import { SIZE, SPACE, TYPE, type TypeRole } from "./tokens";
import { useViewport } from "./viewport";

export const LEAST_TEXT_SIZE = 12;
/** Text with this much room to grow is left to the system, whose scaling is not linear. */
const SAFE_MARGIN = 1.2;

type Fit = { allowFontScaling: boolean; style?: TextStyle };

/** The props that keep a line of this many ems within `room` points. */
export function useFit(ems: number, type: TypeRole, room: number): Fit {
  const wanted = TYPE[type].fontSize * useViewport().fontScale;
  const largest = Math.floor(room / ems);
  if (largest >= wanted * SAFE_MARGIN) return { allowFontScaling: true };
  return {
    allowFontScaling: false,
    style: { fontSize: Math.min(wanted, Math.max(largest, LEAST_TEXT_SIZE)) },
  };
}

function textOf(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) =>
      isValidElement<PropsWithChildren>(child)
        ? textOf(child.props.children)
        : child,
    )
    .join("");
}

/** Wrapping leaves part of each line empty. */
const LINE_FILL = 0.8;

function widestLine(text: string, lines = Infinity): number {
  if (lines === 1) return widthInEms(text);
  const words = text.split(" ").map(widthInEms);
  const whole = words.reduce((sum, ems) => sum + ems);
  return Math.max(...words, whole / lines / LINE_FILL);
}

export type FittedTextProps = TextProps & {
  /** In points. By default, what a list row has beside its tile. */
  room?: number;
  /** It also shrinks to keep to about this many lines. */
  lines?: number;
};

/** Wraps between words, and shrinks if one word would not fit. It is never cut. */
export function FittedText({
  room,
  lines,
  type = "body",
  style,
  ...props
}: FittedTextProps): ReactNode {
  const rowRoom = useViewport().width - SPACE.gutter * 4 - SIZE.tile - SPACE.md;
  const text = textOf(props.children);
  const fit = useFit(widestLine(text, lines), type, room ?? rowRoom);

  return (
    <Text
      {...props}
      {...fit}
      type={type}
      style={[styles.text, fit.style, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: "100%" } });
