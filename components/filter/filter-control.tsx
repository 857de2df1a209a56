import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TOOLBAR_WORD_ROOM } from "@/components/expenses/pinned-toolbar";
import { Chip, useChipStyles } from "@/components/ui/chip";
import { Figure } from "@/components/ui/figure";
import { Icon } from "@/components/ui/icon";
import { HStack, layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { RADIUS, SIZE } from "@/components/ui/tokens";

/** Beside the sort, on the narrowest phone. */
const SUMMARY_ROOM = 104;

type Props = {
  /** The count and the subtotal, or null with no filter. */
  summary: string | null;
  onOpen(): void;
  onClear?(): void;
};

export function FilterControl({ summary, onOpen, onClear }: Props): ReactNode {
  const chip = useChipStyles();
  if (summary === null) {
    return (
      <Chip
        onPage
        icon="sliders-horizontal"
        label="Filter"
        room={TOOLBAR_WORD_ROOM}
        onPress={onOpen}
      />
    );
  }

  return (
    <View style={styles.control}>
      <Tappable
        aria-label={`Filter: ${summary}`}
        onPress={onOpen}
        style={chip.target}
      >
        <HStack style={[chip.pill, chip.chosen, onClear && styles.pill]}>
          <Figure type="chip" tone="accent" room={SUMMARY_ROOM}>
            {summary}
          </Figure>
        </HStack>
      </Tappable>
      {onClear && (
        <Tappable
          aria-label="Clear filters"
          onPress={onClear}
          style={[layout.centred, styles.clear]}
        >
          <Icon name="x" size={16} tone="accent" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { maxWidth: "54%" },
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
