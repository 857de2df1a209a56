import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SIZE, SPACE } from "./tokens";

type Props = ViewProps & { gap?: keyof typeof SPACE };

/** Children side by side. `spread` pushes them apart, and `wrap` lets them take more lines. */
export function HStack({
  gap = "sm",
  spread,
  wrap,
  style,
  ...props
}: Props & { spread?: boolean; wrap?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        spread && styles.spread,
        wrap && styles.wrap,
        { columnGap: SPACE[gap] },
        style,
      ]}
    />
  );
}

/** Children one above the other. `fill` takes the room that is left in its parent. */
export function VStack({
  gap = "sm",
  fill,
  style,
  ...props
}: Props & { fill?: boolean }): ReactNode {
  return (
    <View
      {...props}
      style={[fill && layout.fill, { rowGap: SPACE[gap] }, style]}
    />
  );
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, maxWidth: "100%" },
  shrink: { flexShrink: 1 },
  rigid: { flexShrink: 0 },
  /** Lies over its parent, and lets through the touches that its children do not take. */
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  /** Takes away a browser's focus ring. */
  noOutline: { outlineStyle: "solid", outlineWidth: 0 },
  centred: { alignItems: "center", justifyContent: "center" },
  gutters: { paddingHorizontal: SPACE.gutter },
  /** On a wide screen, everything keeps to one centred column. */
  column: { width: "100%", maxWidth: SIZE.column, alignSelf: "center" },
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
