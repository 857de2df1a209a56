import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FittedText } from "./fitted-text";
import { usePalette } from "./theme";
import { RADIUS, SPACE, type Tone } from "./tokens";

/** For each of a badge's words. */
export const BADGE_ROOM = 40;

type Props = { label: string; ground: Tone; ink: Tone };

export function Badge({ label, ground, ink }: Props): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[ground] }]}>
      <FittedText type="badge" tone={ink} room={BADGE_ROOM}>
        {label}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
