import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's height, and its `onLayout`. `usual` is the height at the default text size. */
export function useHeight(
  usual: number,
): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(usual);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}
