import { useStore } from "jotai";
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { layout } from "@/components/ui/layout";
import { lastPressedAtom } from "@/components/ui/tappable";

// Overlays are drawn in their screen's own view tree. iOS does not dismiss a native
// modal that has anything presented over it, which would outlast even the lock.

const HostContext = createContext<(overlay: ReactNode) => void>(() => {});

/** Shows one overlay above its children, and puts them out of reach meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const [overlay, setOverlay] = useState<ReactNode>(null);
  const open = overlay !== null;

  useEffect(() => {
    const opener = open ? store.get(lastPressedAtom) : null;
    return () => opener?.focus();
  }, [open, store]);

  return (
    <HostContext value={setOverlay}>
      <View
        collapsable={false}
        aria-hidden={open}
        inert={open}
        style={layout.fill}
      >
        {children}
      </View>
      {overlay}
    </HostContext>
  );
}

/** Draws its children in the screen's `OverlayHost`. */
export function Portal({ children }: { children: ReactNode }): ReactNode {
  const setOverlay = use(HostContext);
  useLayoutEffect(() => {
    setOverlay(children);
    return () => setOverlay(null);
  }, [setOverlay, children]);
  return null;
}
