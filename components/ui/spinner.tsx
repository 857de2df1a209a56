import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "./theme";
import { SIZE } from "./tokens";

/** Takes a control's place while a write that cannot be stopped is under way. */
export function Spinner(): ReactNode {
  return (
    <ActivityIndicator
      accessible
      aria-label="Working"
      color={usePalette().muted}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { minWidth: SIZE.touch, minHeight: SIZE.touch },
});
