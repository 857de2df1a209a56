import { Children, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastHost } from "@/components/overlays/toast-host";
import { IconButton } from "@/components/ui/button";
import { FittedText } from "@/components/ui/fitted-text";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { widthInEms } from "@/components/ui/text-width";
import { FAB_CLEARANCE, SIZE, SPACE, TYPE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import { useGoBack } from "@/hooks/app/use-go-back";
import { ScreenFrame } from "./screen-frame";

type Props = { children?: ReactNode };

/** A screen with no toasts, which needs neither the storage nor the router. */
export function BareScreen({ children }: Props): ReactNode {
  const marginTop = Math.max(useSafeAreaInsets().top, SPACE.sm);
  return (
    <ScreenFrame ground="page">
      <View style={[layout.fill, layout.column, { marginTop }]}>
        {children}
      </View>
    </ScreenFrame>
  );
}

export function Screen({
  hasFloatingButton,
  children,
}: Props & { hasFloatingButton?: boolean }): ReactNode {
  return (
    <BareScreen>
      {children}
      <ToastHost
        offset={useSafeAreaInsets().bottom + SPACE.lg}
        besideFloatingButton={hasFloatingButton}
      />
    </BareScreen>
  );
}

/** Back, a title, and the screen's own actions as children. */
export function ScreenHeader({
  title,
  subtitle = "",
  children,
}: Props & { title: string; subtitle?: string }): ReactNode {
  const { width, narrow } = useViewport();
  const buttons = 1 + Children.toArray(children).length;
  const room = width - SPACE.gutter * 2 - (SIZE.touch + SPACE.sm) * buttons;
  const isLong = widthInEms(title) * TYPE.chip.fontSize > room;
  // With large text, a short subtitle must not outgrow a title that has shrunk to fit.
  const subtitleRoom =
    room * Math.min(1, widthInEms(subtitle) / widthInEms(title));

  return (
    <HStack style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={useGoBack()} />
      <VStack fill gap="hair">
        <FittedText
          role="heading"
          type={narrow ? "strong" : "header"}
          room={room}
          lines={isLong ? 2 : 1}
        >
          {title}
        </FittedText>
        {subtitle !== "" && (
          <FittedText type="small" tone="muted" room={subtitleRoom} lines={1}>
            {subtitle}
          </FittedText>
        )}
      </VStack>
      {children}
    </HStack>
  );
}

/** The padding that lets scrolling content end clear of the home bar, a floating button and a toast. */
export function useListPadding(): ViewStyle {
  return {
    paddingHorizontal: SPACE.gutter,
    paddingBottom: useSafeAreaInsets().bottom + FAB_CLEARANCE,
  };
}

export function ScreenBody({ children }: Props): ReactNode {
  return (
    <ScrollView contentContainerStyle={[styles.body, useListPadding()]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  body: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingTop: SPACE.sm,
  },
});
