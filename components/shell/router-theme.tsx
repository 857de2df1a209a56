import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { use, useMemo, type ReactNode } from "react";
import { SchemeContext } from "@/components/ui/theme";
import { PALETTES } from "@/components/ui/tokens";

/** Gives the router the page colour, which shows behind screens as they move. */
export function RouterTheme({ children }: { children: ReactNode }): ReactNode {
  const scheme = use(SchemeContext);
  const theme = useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: PALETTES[scheme].page },
    };
  }, [scheme]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
