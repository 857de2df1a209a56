import { useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { OverlayHost } from "@/components/overlays/overlay-host";
import { hideToast } from "@/components/overlays/toast";
import { TapShield, useScreenChange } from "@/components/ui/tap-shield";
import { usePalette } from "@/components/ui/theme";
import type { Tone } from "@/components/ui/tokens";

/** What every screen stands in: its colour, its overlays, and its shield against a double tap. */
export function ScreenFrame({
  ground,
  children,
}: {
  ground: Tone;
  children: ReactNode;
}): ReactNode {
  useScreenChange();
  // A message was about the screen behind. Only an Undo comes along.
  useLayoutEffect(hideToast, []);
  return (
    <View
      role="main"
      style={[styles.frame, { backgroundColor: usePalette()[ground] }]}
    >
      <OverlayHost>{children}</OverlayHost>
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
