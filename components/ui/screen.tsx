import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGoBack } from "@/hooks/app/use-go-back";
import { IconButton } from "./button";
import { HStack, layout, VStack } from "./layout";
import { Text } from "./text";
import { usePalette } from "./theme";
import { FAB_CLEARANCE, SPACE } from "./tokens";

type Props = { children?: ReactNode };

export function Screen({ children }: Props): ReactNode {
  const paddingTop = Math.max(useSafeAreaInsets().top, SPACE.sm);
  return (
    <View
      role="main"
      style={[layout.fill, { paddingTop, backgroundColor: usePalette().page }]}
    >
      <View style={[layout.fill, layout.column]}>{children}</View>
    </View>
  );
}

/** Back, a title, and the screen's own actions as children. */
export function ScreenHeader({
  title,
  subtitle,
  children,
}: Props & { title: string; subtitle?: string }): ReactNode {
  return (
    <HStack style={styles.header}>
      <IconButton icon="chevron-left" label="Back" onPress={useGoBack()} />
      <VStack fill gap="hair">
        <Text role="heading" type="header" numberOfLines={1}>
          {title}
        </Text>
        {subtitle && (
          <Text
            type="caption"
            tone="muted"
            numberOfLines={2}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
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
  subtitle: { fontSize: 12, letterSpacing: -0.2 },
  body: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingTop: SPACE.sm,
  },
});
