import type { ReactNode } from "react";
import { View } from "react-native";
import { ICONS, type IconName } from "./icon-set";
import { layout } from "./layout";
import { usePalette } from "./theme";
import { RADIUS, SIZE, type Tone } from "./tokens";

/** Icons decorate. The control around one carries the name. */
export function Icon({
  name,
  size = 20,
  tone = "text",
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const Drawing = ICONS[name];
  return (
    <Drawing size={size} color={usePalette()[tone]} style={layout.rigid} />
  );
}

type TileProps = { name: IconName; size?: number; tone?: "accent" | "danger" };

export function IconTile({
  name,
  size = SIZE.tile,
  tone = "accent",
}: TileProps): ReactNode {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const borderRadius = (RADIUS.field * size) / SIZE.tile;
  return (
    <View
      style={[
        layout.centred,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

export function Swatch({
  colour,
  size = 10,
}: {
  colour: string;
  size?: number;
}): ReactNode {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        backgroundColor: colour,
      }}
    />
  );
}
