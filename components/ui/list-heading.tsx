import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Figure } from "./figure";
import { HStack, layout } from "./layout";
import { Text } from "./text";
import { SPACE } from "./tokens";

type Props = { title: string; amount: string; first: boolean };

/** A group's name and its total, in a long list. */
export function ListHeading({ title, amount, first }: Props): ReactNode {
  return (
    <HStack
      spread
      wrap
      accessible
      role="heading"
      style={[styles.heading, !first && styles.later]}
    >
      <Text type="label" tone="muted" style={layout.shrink}>
        {title}
      </Text>
      <Figure type="label" tone="muted">
        {amount}
      </Figure>
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.gutter, paddingBottom: 6 },
  later: { paddingTop: SPACE.gutter },
});
