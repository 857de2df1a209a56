import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FittedText, type FittedTextProps } from "./fitted-text";

/** Text with money in it, whose digits line up and always show. */
export function Figure({ style, ...props }: FittedTextProps): ReactNode {
  return <FittedText {...props} style={[styles.digits, style]} />;
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });
