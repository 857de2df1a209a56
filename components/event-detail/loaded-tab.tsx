import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import { QueryFallback } from "@/components/screen/notice";
import { useScreenChange } from "@/components/ui/tap-shield";
import { useSpending, type Spending } from "@/hooks/data/use-spending";
import { useOpenEvent } from "./event-context";

/** Shows a tab once the open event's expenses are read. */
export function LoadedTab({
  tab: Tab,
}: {
  tab: ComponentType<Spending>;
}): ReactNode {
  const { event, collapse } = useOpenEvent();
  const { spending, query } = useSpending(event.id);
  useScreenChange();
  if (spending) return <Tab {...spending} />;
  return (
    <View style={{ paddingTop: collapse.inset }}>
      <QueryFallback query={query} />
    </View>
  );
}
