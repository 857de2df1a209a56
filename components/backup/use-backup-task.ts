import { router, useNavigation } from "expo-router";
import { useStore } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { hideToast } from "@/components/overlays/toast";
import { useLongTask, type LongTask } from "@/hooks/app/use-task";
import {
  useDropImportOnLeave,
  useStageImport,
} from "@/hooks/backup/use-stage-import";
import { routes } from "@/libs/routes";
import { dropImport } from "@/state/staged-import";
import { endUndo } from "@/state/undo";

export type BackupTask = LongTask & {
  /** Picks a file, and opens its preview. */
  importFile(): void;
};

/** A screen's one export or import. A refusal stays only until the next action starts. */
export function useBackupTask(): BackupTask {
  const stage = useStageImport();
  const task = useLongTask();
  const store = useStore();
  const navigation = useNavigation();

  function clearFailure(): void {
    task.clearFailure();
    dropImport(store, "refused");
  }

  const onBlur = useEffectEvent(clearFailure);
  useEffect(() => navigation.addListener("blur", () => onBlur()), [navigation]);
  useDropImportOnLeave("refused");

  const run: LongTask["run"] = (job) =>
    task.run((onProgress) => {
      clearFailure();
      // A toast would lie over the job's progress and its result.
      hideToast();
      endUndo(store);
      return job(onProgress);
    });

  const importFile = (): void =>
    run(async () => {
      if ((await stage()) && navigation.isFocused()) {
        router.navigate(routes.import);
      }
    });

  return { ...task, clearFailure, run, importFile };
}
