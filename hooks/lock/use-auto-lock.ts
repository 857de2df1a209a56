import { useStore } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";
import { awayAtom, lockedAtom } from "@/state/lock";
import { useServices } from "../app/use-services";
import { useHasPin } from "../data/use-overview";

/** With a PIN set, hides the app while it is away, and locks it if it is away too long. */
export function useAutoLock(): void {
  const { guard, appSwitcher, logError } = useServices();
  const hasPin = useHasPin();
  const store = useStore();

  useEffect(() => {
    // Should the system refuse, the app's own cover still goes up.
    appSwitcher.setHidden(hasPin).catch(logError);
  }, [hasPin, appSwitcher, logError]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      // Stored times and not a timer, since phones stop timers in the background.
      if (state === "background") guard.leave();
      if (state === "active" && guard.comeBack()) store.set(lockedAtom, true);
      // The cover comes down in the same render that puts the lock up.
      store.set(awayAtom, state !== "active");
    });
    return () => subscription.remove();
  }, [guard, store]);
}
