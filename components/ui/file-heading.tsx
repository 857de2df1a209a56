import type { ReactNode } from "react";
import { IconTile } from "./icon";
import type { IconName } from "./icon-set";
import { HStack, VStack } from "./layout";
import { Text } from "./text";

type Props = { icon: IconName; name: string; details: string[] };

export function FileHeading({ icon, name, details }: Props): ReactNode {
  return (
    <HStack accessible gap="md">
      <IconTile name={icon} />
      <VStack fill gap="hair">
        <Text type="strong">{name}</Text>
        {details.map((detail) => (
          <Text key={detail} type="caption" tone="muted">
            {detail}
          </Text>
        ))}
      </VStack>
    </HStack>
  );
}
