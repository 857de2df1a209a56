import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { blend, usePalette } from "@/components/ui/theme";
import { RADIUS, SIZE } from "@/components/ui/tokens";
import type { CategoryLabel } from "@/libs/categories/categories";

/** A category's initial, on a wash of its colour. */
export function CategoryTile({
  category: { name, colour },
}: {
  category: CategoryLabel;
}): ReactNode {
  const { card, text } = usePalette();
  const [initial = ""] = name;
  return (
    <View
      aria-hidden
      style={[
        layout.centred,
        styles.tile,
        { backgroundColor: blend(card, colour, 0.16) },
      ]}
    >
      <Text
        type="strong"
        allowFontScaling={false}
        style={{ color: blend(text, colour, 0.62) }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZE.tile, height: SIZE.tile, borderRadius: RADIUS.field },
});
