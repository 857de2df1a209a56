import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { coveredAtom } from "@/state/atoms";
import { layout } from "./layout";
import { Mark } from "./mark";
import { usePalette } from "./theme";

/** Hides the figures while the app is away. Native modals lie above the root's, so each has its own. */
export function PrivacyCover(): ReactNode {
  const { page } = usePalette();
  if (!useAtomValue(coveredAtom)) return null;
  return (
    <View
      accessible
      role="img"
      aria-label="Bunting is hidden"
      style={[
        StyleSheet.absoluteFill,
        layout.centred,
        { backgroundColor: page },
      ]}
    >
      <Mark />
    </View>
  );
}
