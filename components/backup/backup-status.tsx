import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FailureNote } from "@/components/ui/failure-note";
import { VStack } from "@/components/ui/layout";
import { JobProgress } from "@/components/ui/progress-bar";
import { SPACE } from "@/components/ui/tokens";
import { stagedImportAtom } from "@/state/staged-import";
import type { BackupTask } from "./use-backup-task";

/** A backup task's progress or failure. It stands outside the scrolling part, so that it is always in view. */
export function BackupStatus({ task }: { task: BackupTask }): ReactNode {
  const staged = useAtomValue(stagedImportAtom);
  const failure =
    task.failure ?? (staged?.status === "refused" ? staged.failure : null);
  const job =
    staged?.status === "reading"
      ? { label: "Reading the file…", progress: staged.progress }
      : { label: "Preparing the file…", progress: task.progress };
  const marginBottom = useSafeAreaInsets().bottom;
  if (job.progress === null && !failure) return null;

  return (
    <VStack style={[styles.status, { marginBottom }]}>
      {job.progress === null ? (
        <FailureNote failure={failure} />
      ) : (
        <JobProgress {...job} />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  status: { padding: SPACE.gutter, paddingTop: SPACE.sm },
});
