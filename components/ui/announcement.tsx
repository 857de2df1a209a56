import { useEffect, type ReactNode } from "react";
import {
  AccessibilityInfo,
  Platform,
  View,
  type ViewProps,
} from "react-native";
import { Text, type TextProps } from "./text";

/** iOS has no live regions, so there the words are announced by hand. */
export function tellVoiceOver(words: string): void {
  if (words && Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibility(words);
  }
}

export function useVoiceOver(words: string): void {
  useEffect(() => tellVoiceOver(words), [words]);
}

/** A view that a screen reader speaks when it appears or changes. On Android a `Text` cannot be one. */
export function LiveRegion({
  words,
  ...props
}: ViewProps & { words: string }): ReactNode {
  useVoiceOver(words);
  return <View accessible aria-live="polite" {...props} />;
}

export function Announcement({
  role,
  ...props
}: TextProps & { children: string }): ReactNode {
  return (
    <LiveRegion role={role} words={props.children}>
      <Text {...props} />
    </LiveRegion>
  );
}
