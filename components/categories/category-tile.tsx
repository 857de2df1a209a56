import type { ReactNode } from "react";
import { Icon, Tile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { blend, usePalette } from "@/components/ui/theme";
import { SIZE } from "@/components/ui/tokens";
import type { CategoryLabel } from "@/libs/categories/categories";
import { initialOf } from "@/libs/text/characters";

/** A category's icon, or else its initial, in a shade of its colour that can be read. */
export function CategoryGlyph({
  category: { name, colour, icon },
  size,
}: {
  category: Omit<CategoryLabel, "id">;
  size: number;
}): ReactNode {
  const { text } = usePalette();
  return icon ? (
    <Icon name={icon} size={size} colour={blend(text, colour, 0.8)} />
  ) : (
    <Text
      aria-hidden
      type="strong"
      allowFontScaling={false}
      style={{ fontSize: size * 0.85, color: blend(text, colour, 0.6) }}
    >
      {initialOf(name)}
    </Text>
  );
}

/** The same, on a wash of its colour. */
export function CategoryTile({
  category,
  size = SIZE.tile,
}: {
  category: Omit<CategoryLabel, "id">;
  size?: number;
}): ReactNode {
  return (
    <Tile size={size} colour={blend(usePalette().card, category.colour, 0.16)}>
      <CategoryGlyph category={category} size={size / 2} />
    </Tile>
  );
}
