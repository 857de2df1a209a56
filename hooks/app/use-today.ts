import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { dayOf, type Day } from "@/libs/days";
import { useServices } from "./use-services";

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** The device's calendar day, read again on each render and when the app returns. */
export function useToday(): Day {
  const { clock } = useServices();
  return useSyncExternalStore(onAppStateChange, () => dayOf(clock.now()));
}
