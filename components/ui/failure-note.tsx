import type { ReactNode } from "react";
import type { Explanation } from "@/libs/errors";
import { spoken } from "@/libs/text/words";
import { LiveRegion } from "./announcement";
import { Icon } from "./icon";
import { HStack, VStack } from "./layout";
import { Text } from "./text";
import { themed } from "./theme";
import { RADIUS, SPACE } from "./tokens";

/** Stands in the layout and not in a toast, which the keyboard could hide. */
export function FailureNote({
  failure,
}: {
  failure: Explanation | null;
}): ReactNode {
  const styles = useStyles();
  if (!failure) return null;
  return (
    <LiveRegion role="alert" words={spoken(failure.title, failure.detail)}>
      <HStack gap="md" style={styles.note}>
        <Icon name="circle-alert" tone="danger" />
        <VStack fill gap="hair">
          <Text type="chip" tone="danger">
            {failure.title}
          </Text>
          {failure.detail && <Text type="caption">{failure.detail}</Text>}
        </VStack>
      </HStack>
    </LiveRegion>
  );
}

const useStyles = themed(({ dangerTint }) => ({
  note: {
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: dangerTint,
  },
}));
