import type { ReactNode } from "react";
import { TextInput } from "react-native";
import { useFieldStyles, useInputBox } from "@/components/fields/field";
import { IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { HStack } from "@/components/ui/layout";
import { themed } from "@/components/ui/theme";
import { RADIUS, SPACE, TYPE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";

type Props = { text: string; onChange(text: string): void; onClose(): void };

export function SearchField({ text, onChange, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { inputProps } = useInputBox("Search name or note", undefined);

  return (
    <HStack gap="xs" style={styles.box}>
      {!useViewport().narrow && <Icon name="search" size={16} tone="muted" />}
      <TextInput
        {...inputProps}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder="Name or note"
        value={text}
        onChangeText={onChange}
        style={[useFieldStyles().text, styles.input]}
      />
      <IconButton bare icon="x" label="Close search" onPress={onClose} />
    </HStack>
  );
}

const useStyles = themed(({ card }) => ({
  box: {
    flex: 1,
    paddingLeft: SPACE.md,
    marginRight: SPACE.xs,
    borderRadius: RADIUS.hero,
    backgroundColor: card,
  },
  input: { ...TYPE.body, flex: 1, alignSelf: "stretch", marginLeft: SPACE.xs },
}));
