import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { Text, type TextProps } from "./text";

/** iOS has no live regions, so there the words are announced by hand. */
export function useVoiceOver(words: string): void {
  useEffect(() => {
    if (words && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);
}

/** Text that a screen reader speaks when it appears or changes. */
export function Announcement(
  props: TextProps & { children: string },
): ReactNode {
  useVoiceOver(props.children);
  return <Text aria-live="polite" {...props} />;
}
