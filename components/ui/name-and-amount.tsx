import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FittedText } from "./fitted-text";
import { HStack, layout, VStack } from "./layout";
import { widthInEms } from "./text-width";
import { SPACE, TYPE, type Tone, type TypeRole } from "./tokens";
import { useViewport } from "./viewport";

/** In ems. A name is sure of its own width within these bounds, and of its longest word's. */
const NAME_ROOM = { least: 4.5, most: 6.5 };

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
  const ems = Math.max(
    NAME_ROOM.least,
    Math.min(widthInEms(name), NAME_ROOM.most),
    ...name.split(" ").map(widthInEms),
  );
  const flexBasis = ems * TYPE[type].fontSize * useViewport().fontScale;

  return (
    <HStack wrap style={styles.both}>
      <VStack gap="hair" style={[layout.grow, { flexBasis }]}>
        <FittedText type={type} tone={tone}>
          {name}
        </FittedText>
        {detail}
      </VStack>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  both: {
    flex: 1,
    rowGap: SPACE.hair,
    alignContent: "center",
    justifyContent: "flex-end",
  },
});
