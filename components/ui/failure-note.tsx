import type { ReactNode } from "react";
import type { Explanation } from "@/libs/errors";
import { Announcement } from "./announcement";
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
    <HStack role="alert" gap="md" style={styles.note}>
      <Icon name="alert-circle" tone="danger" />
      <VStack fill gap="hair">
        <Announcement type="chip" tone="danger">
          {failure.title}
        </Announcement>
        {failure.detail && <Text type="caption">{failure.detail}</Text>}
      </VStack>
    </HStack>
  );
}

const useStyles = themed(({ dangerTint }) => ({
  note: {
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: dangerTint,
  },
}));
