import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/ui/button";
import { HStack, layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/components/ui/tokens";
import { routes } from "@/libs/routes";

export function EventsHeader(): ReactNode {
  return (
    <HStack style={styles.header}>
      <Text
        role="heading"
        type="pageTitle"
        numberOfLines={1}
        style={layout.fill}
      >
        Events
      </Text>
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => router.navigate(routes.settings)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.gutter, paddingTop: SPACE.sm },
});
