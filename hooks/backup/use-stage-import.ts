import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";
import { useEffect } from "react";
import { toast } from "sonner-native";
import { firstChoices } from "@/libs/backup/plan";
import { readBackup } from "@/libs/backup/read";
import { explain, failAs } from "@/libs/errors";
import { lockedAtom, stagedImportAtom, type StagedImport } from "@/state/atoms";
import { cacheKeys } from "@/state/cache-keys";
import { haptics } from "@/state/haptics";
import { useServices } from "../app/use-services";
import { deviceRecordsQuery } from "./use-import-plans";

/**
 * Picks and checks a file, and resolves to whether it is ready to preview. The
 * result goes to an atom: on Android the picker counts as leaving the app, so the
 * lock may have unmounted the caller by then.
 */
export function useStageImport(): () => Promise<boolean> {
  const { files, databaseFile, repository } = useServices();
  const cache = useQueryClient();
  const store = useStore();
  const status = (): StagedImport["status"] | undefined =>
    store.get(stagedImportAtom)?.status;

  /** Erase ends the reading, and then nothing of the file may be staged. */
  function advance(next: StagedImport | null): void {
    if (status() === "reading") store.set(stagedImportAtom, next);
  }

  return async () => {
    if (status() === "reading") return false;
    store.set(stagedImportAtom, { status: "reading", progress: 0 });
    // Read afresh while the person is picking, so that the preview opens complete.
    cache.removeQueries({ queryKey: cacheKeys.records });
    void cache.prefetchQuery(deviceRecordsQuery(repository));
    try {
      const picked = await files.pick().catch(failAs("file-unreadable"));
      const file =
        picked &&
        (await readBackup(picked, databaseFile, (progress) =>
          advance({ status: "reading", progress }),
        ));
      advance(file && { status: "ready", file, choices: firstChoices(file) });
    } catch (error) {
      haptics.refuse();
      // A toast would lie over the message.
      toast.dismiss();
      advance({ status: "refused", failure: explain(error) });
    }
    return status() === "ready";
  };
}

/** Drops a staged import of this status when the screen is left, unless it is the lock that closes it. */
export function useDropImportOnLeave(status: StagedImport["status"]): void {
  const store = useStore();
  useEffect(
    () => () => {
      if (
        !store.get(lockedAtom) &&
        store.get(stagedImportAtom)?.status === status
      ) {
        store.set(stagedImportAtom, null);
      }
    },
    [store, status],
  );
}
