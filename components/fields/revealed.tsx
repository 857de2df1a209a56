import { createContext, use, useRef, type ReactNode } from "react";
import { View } from "react-native";

export const RevealContext = createContext<(part: View) => void>(() => {});

/** A part of a form that opens on request, and is then scrolled into view. */
export function Revealed({ children }: { children: ReactNode }): ReactNode {
  const reveal = use(RevealContext);
  const part = useRef<View>(null);
  return (
    <View ref={part} onLayout={() => part.current && reveal(part.current)}>
      {children}
    </View>
  );
}
