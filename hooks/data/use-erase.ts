import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";
import { EXPORT_LOG_KEY } from "@/libs/backup/export-log";
import { firstLaunch } from "@/libs/changes/first-launch";
import { lockedAtom } from "@/state/lock";
import { exportLogQuery } from "@/state/queries";
import { stagedImportAtom } from "@/state/staged-import";
import { useServices } from "../app/use-services";

/** Returns the app to its first launch. */
export function useErase(): () => Promise<void> {
  const services = useServices();
  const { newId, clock, files, preferences, commit } = services;
  const cache = useQueryClient();
  const store = useStore();

  return async () => {
    // First, so that a failure here is not reported over data that has already gone.
    await files.clearCache();
    await preferences.removeItem(EXPORT_LOG_KEY);
    await cache.resetQueries({ queryKey: exportLogQuery(services).queryKey });
    await commit(firstLaunch(newId, clock.now()));
    store.set(stagedImportAtom, null);
    store.set(lockedAtom, false);
  };
}
