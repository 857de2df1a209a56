import { createContext, use } from "react";
import type { ScaledSize } from "react-native";
import { SIZE } from "./tokens";

type Viewport = {
  /** Of the one column that everything keeps to. */
  width: number;
  fontScale: number;
  /** Which way, if any, the screen has less room than the usual layout needs. */
  narrow: boolean;
  short: boolean;
};

export function viewportOf({
  width,
  height,
  fontScale,
}: Omit<ScaledSize, "scale">): Viewport {
  return {
    width: Math.min(width, SIZE.column),
    fontScale,
    narrow: width < 390,
    short: height < 700,
  };
}

/** One listener at the root, in place of one in each figure. */
export const ViewportContext = createContext(
  viewportOf({ width: 390, height: 844, fontScale: 1 }),
);

export function useViewport(): Viewport {
  return use(ViewportContext);
}
