import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type NativeSyntheticEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { haptics } from "@/state/haptics";

export type TappableProps = Omit<PressableProps, "style" | "onPress"> & {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** The base of every control: a button unless told otherwise, which dims while pressed. */
export function Tappable({
  role = "button",
  style,
  onPress,
  disabled,
  ...props
}: TappableProps): ReactNode {
  function press(): void {
    if (role !== "button") haptics.select();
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
