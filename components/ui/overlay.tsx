import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AboveKeyboard } from "./above-keyboard";
import { IconButton } from "./button";
import { HStack, layout } from "./layout";
import { PrivacyCover } from "./privacy-cover";
import { Text } from "./text";
import { themed } from "./theme";
import { RADIUS, SPACE } from "./tokens";

type Props = { title: string; onClose(): void; children: ReactNode };

/** Open for as long as it is mounted, so the lock closes it with its screen. */
function Overlay({
  title,
  onClose,
  children,
  kind,
}: Props & { kind: "sheet" | "dialog" }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isSheet = kind === "sheet";

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View entering={FadeIn.duration(120)} style={styles.scrim}>
        <AboveKeyboard>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            style={[
              styles.stage,
              isSheet ? styles.sheetStage : styles.dialogStage,
              { marginTop: top },
            ]}
          >
            <View
              onAccessibilityEscape={onClose}
              style={[
                layout.column,
                styles.panel,
                styles[kind],
                isSheet && { paddingBottom: bottom + SPACE.md },
              ]}
            >
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={!isSheet && styles.dialogContent}
              >
                {children}
              </ScrollView>
            </View>
          </View>
        </AboveKeyboard>
      </Animated.View>
      <PrivacyCover />
    </Modal>
  );
}

/** A short choice at the bottom of the screen. */
export function Sheet({ children, ...props }: Props): ReactNode {
  return (
    <Overlay {...props} kind="sheet">
      <HStack style={useStyles().sheetHeader}>
        <Text role="heading" type="header" style={layout.fill}>
          {props.title}
        </Text>
        <IconButton bare icon="x" label="Close" onPress={props.onClose} />
      </HStack>
      {children}
    </Overlay>
  );
}

export function Dialog({ children, ...props }: Props): ReactNode {
  return (
    <Overlay {...props} kind="dialog">
      <Text role="heading" type="title">
        {props.title}
      </Text>
      {children}
    </Overlay>
  );
}

const useStyles = themed(({ scrim, card }) => ({
  scrim: { flex: 1, backgroundColor: scrim },
  stage: { flex: 1, pointerEvents: "box-none" },
  sheetStage: { justifyContent: "flex-end", paddingTop: SPACE.xl },
  dialogStage: { justifyContent: "center", padding: SPACE.xl },
  panel: { flexShrink: 1, backgroundColor: card, overflow: "hidden" },
  sheet: {
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  sheetHeader: { padding: SPACE.sm, paddingLeft: SPACE.gutter },
  dialog: { maxWidth: 400, borderRadius: RADIUS.hero },
  dialogContent: { gap: SPACE.md, padding: SPACE.lg },
}));
