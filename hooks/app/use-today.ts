import { endOfDay } from "date-fns/endOfDay";
import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { dayOf, type Day } from "@/libs/days";
import type { Clock } from "@/libs/ports";
import { useServices } from "./use-services";

/** Calls the listener at each midnight, and when the app returns, since phones stop timers meanwhile. */
function watchCalendar(clock: Clock, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function check(): void {
    const now = clock.now();
    clearTimeout(timer);
    timer = setTimeout(check, endOfDay(now).getTime() + 1 - now.getTime());
    listener();
  }
  check();
  const subscription = AppState.addEventListener("change", check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The device's calendar day. */
export function useToday(): Day {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => watchCalendar(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => dayOf(clock.now()));
}
