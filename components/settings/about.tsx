import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "@/components/ui/icon";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { Group } from "@/components/ui/list";
import { Mark } from "@/components/ui/mark";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/components/ui/tokens";
import { version } from "@/package.json";

const FACTS = [
  {
    icon: "smartphone",
    title: "Kept on this device",
    text: "Your data is in one file on this device. There is no account, and Bunting never uses the network.",
  },
  {
    icon: "database",
    title: "Yours to back up",
    text: "Deleting the app deletes its data. Export a backup from Settings, and keep it somewhere else.",
  },
  {
    icon: "lock",
    title: "What the PIN does",
    text: "It guards the screens. It does not encrypt the data, or the files that you export.",
  },
] as const;

export function About(): ReactNode {
  return (
    <>
      <VStack gap="xs" style={[layout.centred, styles.brand]}>
        <Mark />
        <Text type="pageTitle">Bunting</Text>
        <Text centred>{"Know what's left."}</Text>
        <Text type="caption" tone="muted">
          Version {version}
        </Text>
      </VStack>
      <Group>
        {FACTS.map(({ icon, title, text }) => (
          <HStack key={title} accessible gap="md" style={styles.fact}>
            <IconTile name={icon} />
            <VStack fill gap="hair">
              <Text type="strong">{title}</Text>
              <Text type="caption" tone="muted">
                {text}
              </Text>
            </VStack>
          </HStack>
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  brand: { paddingVertical: SPACE.gutter },
  fact: { alignItems: "flex-start", padding: SPACE.gutter },
});
