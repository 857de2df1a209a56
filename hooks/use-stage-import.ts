import { useStore } from "jotai";
import { useEffect } from "react";
import { toast } from "sonner-native";
import { firstChoices } from "@/libs/backup/plan";
import { readBackup } from "@/libs/backup/read";
import { explain, failAs } from "@/libs/errors";
import { lockedAtom, stagedImportAtom, type StagedImport } from "./atoms";
import { haptics } from "./haptics";
import { useServices } from "./use-services";

/**
 * Picks and checks a file, and resolves to whether it is ready to preview. The
 * result goes to an atom: on Android the picker counts as leaving the app, so the
 * lock may have unmounted the caller by then.
 */
export function useStageImport(): () => Promise<boolean> {
  const { files, databaseFile } = useServices();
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
    // An Undo would change the data under the preview's plan.
    toast.dismiss();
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
