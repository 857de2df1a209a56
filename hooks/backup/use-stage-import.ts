import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";
import { useEffect } from "react";
import { firstChoices } from "@/libs/backup/plan";
import { readBackup } from "@/libs/backup/read";
import { explain, failAs } from "@/libs/errors";
import { lockedAtom } from "@/state/lock";
import { recordsQuery } from "@/state/queries";
import {
  dropImport,
  stagedImportAtom,
  type StagedImport,
} from "@/state/staged-import";
import { useServices } from "../app/use-services";
import { useEvents } from "../data/use-overview";

/**
 * Picks and checks a file, and resolves to whether it is ready to preview. The
 * result goes to an atom: on Android the picker counts as leaving the app, so the
 * lock may have unmounted the caller by then.
 */
export function useStageImport(): () => Promise<boolean> {
  const services = useServices();
  const { files, databaseFile, haptics, logError } = services;
  const hasEvents = useEvents().length > 0;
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
    const records = recordsQuery(services);
    cache.removeQueries({ queryKey: records.queryKey });
    void cache.prefetchQuery(records);
    try {
      const picked = await files.pick().catch(failAs("file-unreadable"));
      const file =
        picked &&
        (await readBackup(picked, databaseFile, (progress) =>
          advance({ status: "reading", progress }),
        ));
      advance(
        file && {
          status: "ready",
          file,
          choices: firstChoices(file, hasEvents),
        },
      );
    } catch (error) {
      haptics.refuse();
      logError(error);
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
      if (!store.get(lockedAtom)) dropImport(store, status);
    },
    [store, status],
  );
}
