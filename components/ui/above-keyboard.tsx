import { type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  useWindowDimensions,
  View,
  type ViewProps,
} from "react-native";
import { layout } from "./layout";
import { useHeight } from "./use-height";

/**
 * For a view that reaches the bottom of the screen. It pads on Android too, where an
 * edge-to-edge window does not shrink for the keyboard.
 */
export function AboveKeyboard({
  children,
  style,
  ...props
}: ViewProps): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const [height, onLayout] = useHeight(windowHeight);
  // An iOS sheet starts below the top of the screen, from which the keyboard is measured.
  const top = Math.max(0, windowHeight - height);

  return (
    <View {...props} style={[layout.fill, style]} onLayout={onLayout}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={layout.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
