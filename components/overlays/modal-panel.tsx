import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  View,
  type ViewProps,
} from "react-native";
import { layout } from "@/components/ui/layout";

type Props = ViewProps & { title: string; onClose(): void };

/** Takes the focus and holds it. Back, Escape and VoiceOver's scrub close it. */
export function ModalPanel({
  title,
  onClose,
  children,
  style,
}: Props): ReactNode {
  const start = useRef<View>(null);
  const end = useRef<View>(null);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    start.current?.focus();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      onKeyDown={({ nativeEvent }) => nativeEvent.key === "Escape" && onClose()}
      style={[layout.noOutline, style]}
    >
      {/* Tabbing past either end leads round to the other. */}
      <View tabIndex={0} onFocus={() => end.current?.focus()} />
      <View ref={start} tabIndex={-1} style={layout.noOutline} />
      {children}
      <View ref={end} tabIndex={-1} style={layout.noOutline} />
      <View tabIndex={0} onFocus={() => start.current?.focus()} />
    </View>
  );
}
