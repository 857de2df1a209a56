import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-set";
import { HStack, layout } from "@/components/ui/layout";
import { useListStyles } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { SPACE } from "@/components/ui/tokens";

type Props = {
  icon: IconName;
  text: string;
  alarming?: boolean;
  warning?: string | null;
};

/** A line at the foot of an event's card. */
export function CardNote({ icon, text, alarming, warning }: Props): ReactNode {
  return (
    <HStack spread wrap style={[useListStyles().divided, styles.note]}>
      <HStack style={layout.shrink}>
        <Icon name={icon} size={16} tone="muted" />
        <Figure type="chip" tone={alarming ? "danger" : "text"}>
          {text}
        </Figure>
      </HStack>
      {warning && (
        <Text type="chip" tone="danger">
          {warning}
        </Text>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: SPACE.md } });
