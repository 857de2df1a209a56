import { TabSlot, useTabsWithTriggers } from "expo-router/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/components/ui/layout";
import { routes } from "@/hooks/routes";
import type { EventSummary } from "@/libs/repository";
import { OpenEventContext } from "./event-context";
import { PinnedSummary } from "./pinned-summary";
import { useCollapse } from "./use-collapse";

export function EventTabs({ event }: { event: EventSummary }): ReactNode {
  const collapse = useCollapse();
  const { NavigationContent } = useTabsWithTriggers({
    backBehavior: "none",
    triggers: [
      { type: "internal", name: "Expenses", href: routes.event(event.id) },
      { type: "internal", name: "Report", href: routes.report(event.id) },
    ],
  });

  return (
    <OpenEventContext value={{ event, collapse }}>
      <NavigationContent>
        <View style={layout.fill}>
          <PinnedSummary />
          <TabSlot style={styles.slot} />
        </View>
      </NavigationContent>
    </OpenEventContext>
  );
}

// Left to grow, the slot would make the list mount every row.
const styles = StyleSheet.create({ slot: { flex: 1, flexShrink: 1 } });
