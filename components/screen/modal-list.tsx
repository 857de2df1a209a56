import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { VStack } from "@/components/ui/layout";
import { SPACE } from "@/components/ui/tokens";

/** The body of a modal route that may have thousands of rows. `children` stand above them. */
export function ModalList<Item>({
  children,
  ...props
}: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      {...props}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <VStack gap="gutter" style={styles.header}>
          {children}
        </VStack>
      }
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  header: { paddingBottom: SPACE.sm },
});
