import { useStore } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";
import { toast } from "sonner-native";
import { coveredAtom, lockedAtom } from "@/state/atoms";
import { useServices } from "../app/use-services";
import { useHasPin } from "../data/use-overview";

/** With a PIN set, covers the app while it is away, and locks it if it is away too long. */
export function useAutoLock(): void {
  const { guard, appSwitcher } = useServices();
  const hasPin = useHasPin();
  const store = useStore();

  useEffect(() => {
    // Should the system refuse, the app's own cover still goes up.
    appSwitcher.setHidden(hasPin).catch(() => {});
    if (!hasPin) return;

    const subscription = AppState.addEventListener("change", (state) => {
      // Stored times and not a timer, since phones stop timers in the background.
      if (state === "background") guard.leave();
      if (state === "active" && guard.comeBack()) {
        store.set(lockedAtom, true);
        toast.dismiss();
      }
      // The cover comes down in the same render that puts the lock up.
      store.set(coveredAtom, state !== "active");
    });
    return () => {
      subscription.remove();
      store.set(coveredAtom, false);
    };
  }, [hasPin, guard, appSwitcher, store]);
}
