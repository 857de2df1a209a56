import { useNavigation } from "expo-router";
import { useStore } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { hideToast } from "@/components/overlays/toast";
import { useLongTask, type LongTask } from "@/hooks/app/use-task";
import { useDropImportOnLeave } from "@/hooks/backup/use-stage-import";
import { dropImport } from "@/state/staged-import";
import { endUndo } from "@/state/undo";

/** The task of Settings' backup rows. A refusal stays only until the next action starts. */
export function useBackupTask(): LongTask {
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

  return {
    ...task,
    clearFailure,
    run: (job) =>
      task.run((onProgress) => {
        clearFailure();
        // A toast would lie over the job's progress and its result.
        hideToast();
        endUndo(store);
        return job(onProgress);
      }),
  };
}
