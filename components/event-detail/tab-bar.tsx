import { useTabTrigger } from "expo-router/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Figure } from "@/components/ui/figure";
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
        <Figure type="chip" tone={selected ? "text" : "muted"}>
          {name}
        </Figure>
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
