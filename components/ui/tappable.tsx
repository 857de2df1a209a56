import { atom, useStore } from "jotai";
import { use, useRef, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type NativeSyntheticEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { ServicesContext } from "@/hooks/app/use-services";
import { forgetTap, noteTap, useControlId } from "./tap-shield";

export type TappableProps = Omit<PressableProps, "style" | "onPress"> & {
  style?: StyleProp<ViewStyle>;
  /** For a key of a pad, whose presses count as typing. */
  isKey?: boolean;
  onPress(): void;
};

/** The control that was pressed last, to which an overlay gives the focus back. */
export const lastPressedAtom = atom<{ focus(): void } | null>(null);

/** The base of every control: a button unless told otherwise, which dims while pressed. */
export function Tappable({
  role = "button",
  style,
  onPress,
  disabled,
  isKey,
  ...props
}: TappableProps): ReactNode {
  // A launch that has failed shows a button, and has no services.
  const haptics = use(ServicesContext)?.haptics;
  const store = useStore();
  const id = useControlId(disabled);
  const control = useRef<View>(null);

  function press(event?: GestureResponderEvent): void {
    if (isKey) forgetTap(store);
    else noteTap(store, id, event?.nativeEvent);
    store.set(lastPressedAtom, control.current);
    if (role !== "button") haptics?.select();
    onPress();
  }

  // A browser lets Space press a button, but not a radio, checkbox or tab.
  function pressOnSpace(event: NativeSyntheticEvent<{ key: string }>): void {
    if (event.nativeEvent.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      {...props}
      ref={control}
      onKeyDown={pressOnSpace}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
