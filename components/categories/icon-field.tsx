import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/fields/field";
import { useChipStyles } from "@/components/ui/chip";
import { layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { RADIUS, SIZE } from "@/components/ui/tokens";
import {
  CATEGORY_ICONS,
  iconLabel,
  type CategoryIcon,
} from "@/libs/categories/icons";
import type { CategoryFields } from "@/libs/forms/category";
import { CategoryGlyph } from "./category-tile";

type Props = {
  category: CategoryFields;
  onChange(icon: CategoryIcon | null): void;
};

export function IconField({ category, onChange }: Props): ReactNode {
  const { chosen } = useChipStyles();

  return (
    <Field label="Icon">
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {[null, ...CATEGORY_ICONS].map((icon) => (
          <Tappable
            key={icon}
            role="radio"
            aria-label={icon ? `${iconLabel(icon)} icon` : "First letter"}
            aria-checked={icon === category.icon}
            onPress={() => onChange(icon)}
            style={[
              layout.centred,
              styles.choice,
              icon === category.icon && chosen,
            ]}
          >
            <CategoryGlyph
              category={{
                ...category,
                name: category.name.trim() || "A",
                icon,
              }}
              size={22}
            />
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  choice: {
    width: "16.66%",
    height: SIZE.field,
    borderRadius: RADIUS.field,
    borderWidth: SIZE.border,
    borderColor: "transparent",
  },
});
