import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { HStack, layout, VStack } from "./layout";
import { Text } from "./text";
import { widthInEms } from "./text-width";
import { SPACE, TYPE, type Tone, type TypeRole } from "./tokens";
import { useViewport } from "./viewport";

/** The room that a name is sure of: its own width, within these bounds. */
const NAME_ROOM = { least: 72, most: 128 };

type Props = {
  name: string;
  type?: TypeRole;
  tone?: Tone;
  /** Stands under the name. */
  detail?: ReactNode;
  /** The amount. */
  children: ReactNode;
};

/** Side by side, or where room is short, the amount under the name. The name wraps. */
export function NameAndAmount({
  name,
  type = "strong",
  tone,
  detail,
  children,
}: Props): ReactNode {
  const width = widthInEms(name.slice(0, 20)) * TYPE[type].fontSize;
  const flexBasis =
    Math.min(Math.max(width, NAME_ROOM.least), NAME_ROOM.most) *
    useViewport().fontScale;

  return (
    <HStack wrap style={styles.both}>
      <VStack gap="hair" style={[layout.grow, { flexBasis }]}>
        <Text type={type} tone={tone}>
          {name}
        </Text>
        {detail}
      </VStack>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, rowGap: SPACE.hair, alignContent: "center" },
});
