import { useStore } from "jotai";
import { useEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/button";
import { Figure } from "@/components/ui/figure";
import { FittedText } from "@/components/ui/fitted-text";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { noteTap, useScreenChange } from "@/components/ui/tap-shield";
import { themed } from "@/components/ui/theme";
import { RADIUS, SPACE } from "@/components/ui/tokens";
import { ModalPanel } from "./modal-panel";
import { Portal } from "./overlay-host";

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

  const store = useStore();
  useScreenChange();

  // Not an entering animation, which in a browser starts hidden and so cannot take the focus.
  const opacity = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: 120 })), [opacity]);

  return (
    <Portal>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fading]}>
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          style={layout.fill}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) => {
              noteTap(store, "scrim", nativeEvent);
              onClose();
            }}
          />
          <View
            style={[
              styles.stage,
              isSheet ? styles.sheetStage : styles.dialogStage,
              { marginTop: top },
            ]}
          >
            <ModalPanel
              title={title}
              onClose={onClose}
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
            </ModalPanel>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

/** A short choice at the bottom of the screen. */
export function Sheet({
  subtitle,
  children,
  ...props
}: Props & { subtitle?: string }): ReactNode {
  return (
    <Overlay {...props} kind="sheet">
      <HStack style={useStyles().sheetHeader}>
        <VStack fill gap="hair">
          <FittedText role="heading" type="header" lines={3}>
            {props.title}
          </FittedText>
          {subtitle && (
            <Figure type="caption" tone="muted">
              {subtitle}
            </Figure>
          )}
        </VStack>
        <IconButton bare icon="x" label="Close" onPress={props.onClose} />
      </HStack>
      {children}
    </Overlay>
  );
}

export function Dialog({ children, ...props }: Props): ReactNode {
  return (
    <Overlay {...props} kind="dialog">
      <FittedText role="heading" type="title" lines={4}>
        {props.title}
      </FittedText>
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
  sheetHeader: {
    padding: SPACE.md,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
  },
  dialog: { maxWidth: 400, borderRadius: RADIUS.hero },
  dialogContent: { gap: SPACE.md, padding: SPACE.lg },
}));
