import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { HStack } from "@/components/ui/layout";
import { SPACE } from "@/components/ui/tokens";

/** Fields side by side while their contents fit, and otherwise one above the other. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <HStack wrap style={styles.row}>
      {children}
    </HStack>
  );
}

/** The style of a field in a `FieldRow`. A text input has no width of its own, so give the one that it needs. */
export function inFieldRow(width?: number): StyleProp<ViewStyle> {
  return [styles.field, { width }];
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", rowGap: SPACE.gutter },
  field: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
