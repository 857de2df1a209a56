import { useState, type ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from "react-native";
import { Text } from "@/components/ui/text";
import { SIZE, TYPE } from "@/components/ui/tokens";
import { ViewportContext, viewportOf } from "@/components/ui/viewport";

/** Ten ems wide. */
const YARDSTICK = "—".repeat(10);

/** Measures how large text really is, since Android's scale is not linear and a browser reports none. */
export function ViewportProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState(fontScale);

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const scale =
      nativeEvent.layout.width / YARDSTICK.length / TYPE.body.fontSize;
    if (scale > 0) setMeasured(Math.round(scale * 20) / 20);
  }

  return (
    <ViewportContext value={viewportOf({ width, height, fontScale: measured })}>
      <View aria-hidden style={styles.unseen}>
        <View style={styles.room}>
          <Text onLayout={measure} style={styles.yardstick}>
            {YARDSTICK}
          </Text>
        </View>
      </View>
      {children}
    </ViewportContext>
  );
}

const styles = StyleSheet.create({
  unseen: { height: 0, overflow: "hidden" },
  room: { width: SIZE.column * 2, alignItems: "flex-start" },
  yardstick: { letterSpacing: 0 },
});
