import { useRef, useState, type ReactNode } from "react";
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { Text, type TextProps } from "./text";

type Props = Pick<TextProps, "type" | "tone" | "children"> & {
  style?: StyleProp<ViewStyle>;
};

/**
 * One line with money in it, which shrinks to fit and is never cut or wrapped. A
 * phone shrinks the font itself. A browser lets the line overflow, so it is scaled.
 */
export function Figure({ style, ...props }: Props): ReactNode {
  const widths = useRef({ room: 0, line: 0 });
  const [scale, setScale] = useState(1);

  function measure(
    part: "room" | "line",
    { nativeEvent }: LayoutChangeEvent,
  ): void {
    widths.current[part] = nativeEvent.layout.width;
    const { room, line } = widths.current;
    setScale(room > 0 && line > room + 1 ? room / line : 1);
  }

  return (
    <View
      style={[styles.room, style]}
      onLayout={(event) => measure("room", event)}
    >
      <Text
        {...props}
        numberOfLines={1}
        adjustsFontSizeToFit
        onLayout={(event) => measure("line", event)}
        style={[styles.line, scale < 1 && { transform: [{ scale }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexDirection: "row", flexShrink: 1, maxWidth: "100%" },
  line: {
    flexShrink: 0,
    maxWidth: 9999,
    transformOrigin: "left",
    fontVariant: ["tabular-nums"],
  },
});
