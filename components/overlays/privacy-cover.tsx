import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/ui/layout";
import { Mark } from "@/components/ui/mark";
import { usePalette } from "@/components/ui/theme";
import { useHasPin } from "@/hooks/data/use-overview";
import { awayAtom } from "@/state/lock";

/** Hides the figures while the app is away. A modal route lies above the root's, so it has its own. */
export function PrivacyCover(): ReactNode {
  const { page } = usePalette();
  const hasPin = useHasPin();
  if (!useAtomValue(awayAtom) || !hasPin) return null;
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
