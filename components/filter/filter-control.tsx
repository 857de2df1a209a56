import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, useChipStyles } from "@/components/ui/chip";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { HStack, layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { RADIUS, SIZE } from "@/components/ui/tokens";
import { counted, dotted } from "@/libs/text/words";

/** Beside the sort, on the narrowest phone. */
const SUMMARY_ROOM = 124;

type Props = {
  count: number;
  subtotal: string;
  onOpen(): void;
  onClear(): void;
};

export function FilterControl({
  count,
  subtotal,
  onOpen,
  onClear,
}: Props): ReactNode {
  const chip = useChipStyles();
  if (count === 0) {
    return (
      <Chip onPage icon="sliders-horizontal" label="Filter" onPress={onOpen} />
    );
  }

  const summary = dotted(counted(count, "filter"), subtotal);
  return (
    <View>
      <Tappable
        aria-label={`Filter: ${summary}`}
        onPress={onOpen}
        style={chip.target}
      >
        <HStack style={[chip.pill, chip.chosen, styles.pill]}>
          <Figure type="chip" tone="accent" room={SUMMARY_ROOM}>
            {summary}
          </Figure>
        </HStack>
      </Tappable>
      <Tappable
        aria-label="Clear filters"
        onPress={onClear}
        style={[layout.centred, styles.clear]}
      >
        <Icon name="x" size={16} tone="accent" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingRight: SIZE.chip },
  clear: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: 0,
    width: SIZE.touch,
    borderRadius: RADIUS.pill,
  },
});
