import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sumBy } from "@/libs/collections";
import { usePalette } from "./theme";
import { RADIUS, type Tone } from "./tokens";

type Props = {
  parts: { colour: string; size: number }[];
  whole: number;
  track?: Tone;
};

/** Parts of a whole, side by side. The words around it give the figures. */
export function ShareBar({
  parts,
  whole,
  track = "separator",
}: Props): ReactNode {
  const shown = parts.filter(({ size }) => size > 0);
  const scale = Math.max(
    whole,
    sumBy(shown, ({ size }) => size),
  );
  return (
    <View style={[styles.bar, { backgroundColor: usePalette()[track] }]}>
      {shown.map(({ colour, size }, index) => (
        <View
          key={index}
          style={{ width: `${(size / scale) * 100}%`, backgroundColor: colour }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    height: 6,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
});
