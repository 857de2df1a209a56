import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { VStack } from "./layout";
import { useListStyles } from "./list";
import { SPACE } from "./tokens";

/** A group with one padded part, in place of rows. */
export function Card({
  onCard,
  children,
}: {
  onCard?: boolean;
  children: ReactNode;
}): ReactNode {
  const list = useListStyles();
  return (
    <VStack style={[list.card, onCard && list.onCard, styles.padded]}>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACE.gutter } });
