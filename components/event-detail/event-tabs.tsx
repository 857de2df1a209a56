import { TabList, Tabs, TabSlot, TabTrigger } from "expo-router/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { EventSummary } from "@/libs/repository";
import { routes } from "@/libs/routes";
import { OpenEventContext } from "./event-context";
import { PinnedSummary } from "./pinned-summary";
import { useCollapse } from "./use-collapse";

export function EventTabs({ event }: { event: EventSummary }): ReactNode {
  const collapse = useCollapse();
  return (
    <OpenEventContext value={{ event, collapse }}>
      <Tabs options={{ backBehavior: "none" }}>
        {/* Declares the tabs. The summary draws their bar. */}
        <TabList style={styles.unseen}>
          <TabTrigger name="Expenses" href={routes.event(event.id)} />
          <TabTrigger name="Report" href={routes.report(event.id)} />
        </TabList>
        <PinnedSummary />
        <TabSlot
          style={styles.slot}
          detachInactiveScreens={false}
          // Unmounted and not hidden: a hidden list measures its rows as empty, and mounts them all.
          renderFn={(tab, { isFocused }) => (isFocused ? tab.render() : null)}
        />
      </Tabs>
    </OpenEventContext>
  );
}

const styles = StyleSheet.create({
  unseen: { display: "none" },
  // Left to grow with its list, the slot would make that list mount every row.
  slot: { flex: 1, flexShrink: 1 },
});
