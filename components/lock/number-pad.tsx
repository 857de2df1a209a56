import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/components/ui/theme";
import { RADIUS, type Tone } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";

type Props = {
  disabled: boolean;
  keyTone: Tone;
  onDigit(digit: string): void;
  onDelete(): void;
};

export function NumberPad({
  disabled,
  keyTone,
  onDigit,
  onDelete,
}: Props): ReactNode {
  const backgroundColor = usePalette()[keyTone];
  // Smaller keys let the whole pad show on a short phone.
  const size = useViewport().short ? 60 : 78;
  const key = [layout.centred, styles.key, { width: size, height: size }];

  const digitKey = (digit: string): ReactNode => (
    <Tappable
      key={digit}
      isKey
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[key, { backgroundColor }]}
    >
      <Text type="key" maxFontSizeMultiplier={1.4}>
        {digit}
      </Text>
    </Tappable>
  );

  return (
    <VStack gap="md">
      {["123", "456", "789"].map((digits) => (
        <HStack key={digits} gap="xl">
          {[...digits].map(digitKey)}
        </HStack>
      ))}
      <HStack gap="xl">
        <View style={key} />
        {digitKey("0")}
        <Tappable
          isKey
          aria-label="Delete digit"
          disabled={disabled}
          onPress={onDelete}
          style={key}
        >
          <Icon name="delete" size={24} />
        </Tappable>
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({ key: { borderRadius: RADIUS.pill } });
