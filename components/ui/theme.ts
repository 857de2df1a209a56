import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { channelsOf } from "@/libs/categories/colours";
import { PALETTES, type Palette } from "./tokens";

export type Scheme = keyof typeof PALETTES;

/** One listener at the root, in place of one in each piece of text. */
export const SchemeContext = createContext<Scheme>("light");

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** Makes a hook that returns these styles in the current scheme's colours. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(define(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}

/** The colour that is `weight` of the way from one hex colour to another. */
export function blend(from: string, to: string, weight: number): string {
  const target = channelsOf(to);
  const channels = channelsOf(from).map((value, index) =>
    Math.round(value + ((target[index] ?? value) - value) * weight),
  );
  return `rgb(${channels.join(",")})`;
}
