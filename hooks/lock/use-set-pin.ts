import { useSetAtom } from "jotai";
import { hashPin } from "@/libs/lock/pin-hash";
import { NO_PIN } from "@/libs/records";
import { lockedAtom } from "@/state/lock";
import { useServices } from "../app/use-services";

/** Stores a new PIN, or with null removes it. */
export function useSetPin(): (pin: string | null) => Promise<void> {
  const { commit, guard, hasher } = useServices();
  const setLocked = useSetAtom(lockedAtom);

  return async (pin) => {
    if (pin === null) return commit({ settings: NO_PIN });
    const absences = guard.longAbsences();
    await commit({ settings: { ...NO_PIN, ...(await hashPin(hasher, pin)) } });
    // A phone that pauses the app stores the PIN only after the return that it should have locked.
    if (guard.longAbsences() > absences) setLocked(true);
  };
}
