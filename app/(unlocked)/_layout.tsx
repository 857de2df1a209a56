import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { ToastHost } from "@/components/ui/toast";

/** A link to any screen has the Events list behind it. */
export const unstable_settings = { anchor: "index" };

const PAGE = { headerShown: false } as const;
const MODAL = {
  ...PAGE,
  presentation: "modal",
  animation: "slide_from_bottom",
} as const;

export default function UnlockedLayout(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith("(modal)") ? MODAL : PAGE
        }
      />
      <ToastHost />
    </>
  );
}
