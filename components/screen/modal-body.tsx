import { use, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { RevealContext } from "@/components/fields/revealed";
import { SPACE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { FooterHeightContext } from "./modal-screen";

/** Under the caret: the rest of its box, and two lines of message. */
const MESSAGE_ROOM = 56;

/** A form's fields. The focused one and its message stay clear of the keyboard and the footer. */
export function ModalBody({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const bottomOffset =
    use(FooterHeightContext) + MESSAGE_ROOM * useViewport().fontScale;

  function reveal(part: View): void {
    if (!content.current) return;
    part.measureLayout(content.current, (_x, top, _width, height) => {
      const y = Math.min(
        top,
        top + height + SPACE.gutter - shown.current.height,
      );
      if (y > shown.current.top) scroller.current?.scrollTo({ y });
    });
  }

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={bottomOffset}
      disableScrollOnKeyboardHide
      // With the keyboard open, a tap on a control presses it at the first try.
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        (shown.current.height = nativeEvent.layout.height)
      }
      onScroll={({ nativeEvent }) =>
        (shown.current.top = nativeEvent.contentOffset.y)
      }
    >
      <View ref={content} collapsable={false} style={styles.body}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.gutter, padding: SPACE.gutter, paddingTop: SPACE.xs },
});
