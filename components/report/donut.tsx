import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Figure } from "@/components/ui/figure";
import { FittedText } from "@/components/ui/fitted-text";
import { layout, VStack } from "@/components/ui/layout";
import { usePalette } from "@/components/ui/theme";
import { SPACE } from "@/components/ui/tokens";
import type { Slice } from "@/libs/report/breakdown";
import { arcPath, arcsOf, DONUT } from "@/libs/report/donut";

const HOLE = DONUT.size - DONUT.thickness * 2 - SPACE.md;

/** The legend beside it gives a screen reader each slice's figures. */
export function Donut({
  slices,
  total,
}: {
  slices: Slice[];
  total: string;
}): ReactNode {
  const emptyRing = {
    key: "empty",
    colour: usePalette().separator,
    path: arcPath(0, 1),
  };
  const drawn = arcsOf(slices);
  const arcs = drawn.length > 0 ? drawn : [emptyRing];

  return (
    <View
      accessible
      role="img"
      aria-label={`Spending by category. Total spent ${total}`}
      style={[layout.centred, styles.chart]}
    >
      <Svg width={DONUT.size} height={DONUT.size}>
        {arcs.map(({ key, colour, path }) => (
          <Path
            key={key}
            d={path}
            fill="none"
            stroke={colour}
            strokeWidth={DONUT.thickness}
          />
        ))}
      </Svg>
      <VStack gap="hair" style={[layout.centred, styles.hole]}>
        <FittedText type="caption" tone="muted" room={HOLE} lines={1}>
          Total spent
        </FittedText>
        <Figure type="title" room={HOLE} centred>
          {total}
        </Figure>
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: SPACE.lg },
  hole: { position: "absolute", width: HOLE },
});
