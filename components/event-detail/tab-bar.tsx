import { useTabTrigger } from "expo-router/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FittedText } from "@/components/ui/fitted-text";
import { layout } from "@/components/ui/layout";
import { Tappable } from "@/components/ui/tappable";
import { themed } from "@/components/ui/theme";
import { RADIUS, SIZE, SPACE } from "@/components/ui/tokens";

function Tab({ name }: { name: "Expenses" | "Report" }): ReactNode {
  const styles = useStyles();
  const { trigger, switchTab } = useTabTrigger({ name });
  const selected = trigger?.isFocused ?? false;

  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      onPress={() => switchTab(name, {})}
      style={styles.tab}
    >
      <View style={[layout.centred, styles.face, selected && styles.selected]}>
        <FittedText
          type="chip"
          tone={selected ? "text" : "muted"}
          room={NAME_ROOM}
        >
          {name}
        </FittedText>
      </View>
    </Tappable>
  );
}

export function TabBar(): ReactNode {
  return (
    <View role="tablist" style={useStyles().bar}>
      <Tab name="Expenses" />
      <Tab name="Report" />
    </View>
  );
}

const INSET = 3;
/** On the narrowest phone. */
const NAME_ROOM = 128;

const useStyles = themed(({ track, raised }) => ({
  bar: {
    flexDirection: "row",
    borderRadius: RADIUS.field,
    backgroundColor: track,
  },
  tab: {
    flex: 1,
    minHeight: SIZE.touch,
    padding: INSET,
    borderRadius: RADIUS.field,
  },
  face: { flexGrow: 1, padding: SPACE.xs, borderRadius: RADIUS.field - INSET },
  selected: { backgroundColor: raised, boxShadow: "0 1px 3px #0000001F" },
}));
