import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { PrivacyCover } from "@/components/overlays/privacy-cover";
import { RouterTheme } from "@/components/shell/router-theme";
import { useAutoLock } from "@/hooks/lock/use-auto-lock";
import { lockedAtom } from "@/state/lock";

/** Every screen but the lock is under `(unlocked)`, so a new one is guarded from the start. */
export default function LockLayout(): ReactNode {
  const locked = useAtomValue(lockedAtom);
  useAutoLock();

  return (
    <RouterTheme>
      <Stack screenOptions={{ headerShown: false, animation: "none" }}>
        <Stack.Protected guard={!locked}>
          <Stack.Screen name="(unlocked)" />
        </Stack.Protected>
        <Stack.Protected guard={locked}>
          <Stack.Screen name="lock" />
        </Stack.Protected>
      </Stack>
      <PrivacyCover />
    </RouterTheme>
  );
}
