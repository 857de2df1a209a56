import type { ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Explanation } from "@/libs/errors";
import { AboveKeyboard } from "./above-keyboard";
import { FailureNote } from "./failure-note";
import { HStack, layout, VStack } from "./layout";
import { PrivacyCover } from "./privacy-cover";
import { Text } from "./text";
import { usePalette } from "./theme";
import { SPACE } from "./tokens";

type Props = {
  title: string;
  left: ReactNode;
  right?: ReactNode;
  failure?: Explanation | null;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of a modal route: a sheet on iOS, and the full screen elsewhere. */
export function ModalScreen({
  title,
  left,
  right,
  failure,
  footer,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const edges = {
    paddingTop: Platform.OS === "ios" ? 0 : insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <AboveKeyboard role="main" style={{ backgroundColor: usePalette().card }}>
      <View style={[layout.fill, layout.column, edges]}>
        <VStack style={styles.header}>
          <HStack>
            <View style={styles.left}>{left}</View>
            <Text
              role="heading"
              type="header"
              centred
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            <View style={styles.right}>{right}</View>
          </HStack>
          <FailureNote failure={failure ?? null} />
        </VStack>
        {children}
        {footer && <VStack style={styles.footer}>{footer}</VStack>}
      </View>
      <PrivacyCover />
    </AboveKeyboard>
  );
}

/** With the keyboard open, a tap on a control presses it at the first try. */
export function ModalBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  left: { flex: 1, alignItems: "flex-start" },
  title: { flex: 2.2 },
  right: { flex: 1, alignItems: "flex-end" },
  body: {
    flexGrow: 1,
    gap: SPACE.gutter,
    padding: SPACE.gutter,
    paddingTop: SPACE.sm,
  },
  footer: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
