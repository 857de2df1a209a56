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
  colour,
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Takes the place of the tone. */
  colour?: string;
}): ReactNode {
  const palette = usePalette();
  const Drawing = ICONS[name];
  return (
    <Drawing size={size} color={colour ?? palette[tone]} style={layout.rigid} />
  );
}

type TileProps = { name: IconName; size?: number; tone?: "accent" | "danger" };

export function IconTile({
  name,
  size = SIZE.tile,
  tone = "accent",
}: TileProps): ReactNode {
  return (
    <Tile size={size} colour={usePalette()[`${tone}Tint`]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </Tile>
  );
}

export function Tile({
  size,
  colour,
  children,
}: {
  size: number;
  colour: string;
  children: ReactNode;
}): ReactNode {
  const borderRadius = (RADIUS.field * size) / SIZE.tile;
  return (
    <View
      style={[
        layout.centred,
        { width: size, height: size, borderRadius, backgroundColor: colour },
      ]}
    >
      {children}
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
