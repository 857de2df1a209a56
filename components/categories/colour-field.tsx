import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Field } from "@/components/fields/field";
import { Icon } from "@/components/ui/icon";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { RADIUS, SIZE } from "@/components/ui/tokens";
import { SWATCHES } from "@/libs/categories/colours";
import { chunks } from "@/libs/collections";

const ROWS = chunks(Object.entries(SWATCHES), 6);

export function ColourField({
  value,
  onChange,
}: {
  value: string;
  onChange(colour: string): void;
}): ReactNode {
  const chosen = value.toUpperCase();
  return (
    <Field label="Colour">
      <VStack gap="md" role="radiogroup" aria-label="Colour">
        {ROWS.map((row, index) => (
          <HStack key={index} spread gap="xs">
            {row.map(([name, colour]) => (
              <Tappable
                key={name}
                role="radio"
                aria-label={name}
                aria-checked={colour === chosen}
                onPress={() => onChange(colour)}
                style={[
                  layout.centred,
                  styles.swatch,
                  { backgroundColor: colour },
                ]}
              >
                {colour === chosen && (
                  <Icon name="check" size={22} tone="onHero" />
                )}
              </Tappable>
            ))}
          </HStack>
        ))}
      </VStack>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SIZE.touch, height: SIZE.touch, borderRadius: RADIUS.pill },
});
