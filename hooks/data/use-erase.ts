import { useStore } from "jotai";
import { firstLaunch } from "@/libs/changes/first-launch";
import { lockedAtom } from "@/state/lock";
import { stagedImportAtom } from "@/state/staged-import";
import { useServices } from "../app/use-services";

/** Returns the app to its first launch. */
export function useErase(): () => Promise<void> {
  const { newId, clock, files, commit } = useServices();
  const store = useStore();

  return async () => {
    // First, so that a failure here is not reported over data that has already gone.
    await files.clearCache();
    await commit(firstLaunch(newId, clock.now()));
    store.set(stagedImportAtom, null);
    store.set(lockedAtom, false);
  };
}
