import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { layout } from "@/components/ui/layout";
import { SchemeContext } from "@/components/ui/theme";
import { PALETTES } from "@/components/ui/tokens";
import { ViewportProvider } from "./viewport-provider";

/** What lies behind every screen, in the system's colour scheme. */
export function Backdrop({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";

  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView
        style={[layout.fill, { backgroundColor: PALETTES[scheme].page }]}
      >
        <StatusBar style="auto" />
        <ViewportProvider>
          <KeyboardProvider>{children}</KeyboardProvider>
        </ViewportProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
