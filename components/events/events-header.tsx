import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/ui/button";
import { layout, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/components/ui/tokens";
import { routes } from "@/hooks/routes";

export function EventsHeader(): ReactNode {
  return (
    <Row style={styles.header}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACE.gutter, paddingTop: SPACE.sm },
});
