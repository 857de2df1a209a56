import type { ReactNode } from "react";
import { IconButton, TextButton } from "@/components/ui/button";
import { HStack, VStack } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SPACE } from "@/components/ui/tokens";
import { spoken } from "@/libs/text/words";

type Action = { label: string; onPress(): void };
type Props = { title: string; hint: string; action: Action; dismiss: Action };

/** A quiet offer at the top of the Events list. */
export function Banner({ title, hint, action, dismiss }: Props): ReactNode {
  const styles = useStyles();
  const about = spoken(title, hint);
  return (
    <HStack wrap style={styles.banner}>
      <VStack accessible gap="hair" style={styles.words}>
        <Text type="strong">{title}</Text>
        <Text type="caption" tone="muted">
          {hint}
        </Text>
      </VStack>
      <HStack gap="xs">
        <TextButton bold accessibilityHint={about} {...action} />
        <IconButton bare icon="x" accessibilityHint={about} {...dismiss} />
      </HStack>
    </HStack>
  );
}

const useStyles = themed(({ accentTint }) => ({
  words: { flexGrow: 1, flexBasis: "54%", paddingVertical: SPACE.xs },
  banner: {
    justifyContent: "flex-end",
    marginBottom: SPACE.md,
    padding: SPACE.sm,
    paddingLeft: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: accentTint,
  },
}));
