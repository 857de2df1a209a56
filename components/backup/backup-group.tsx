import { router, useNavigation } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FailureNote } from "@/components/ui/failure-note";
import { VStack } from "@/components/ui/layout";
import { Group, ListRow } from "@/components/ui/list";
import { JobProgress } from "@/components/ui/progress-bar";
import { SPACE } from "@/components/ui/tokens";
import type { LongTask } from "@/hooks/app/use-task";
import { useExports } from "@/hooks/backup/use-exports";
import { useStageImport } from "@/hooks/backup/use-stage-import";
import { routes } from "@/libs/routes";
import { stagedImportAtom } from "@/state/staged-import";

/** The three rows share one task, so only one of them runs at a time. */
export function BackupGroup({ task }: { task: LongTask }): ReactNode {
  const share = useExports();
  const stage = useStageImport();
  const navigation = useNavigation();

  async function importFile(): Promise<void> {
    if ((await stage()) && navigation.isFocused()) {
      router.navigate(routes.import);
    }
  }

  return (
    <Group title="Backup">
      <ListRow
        icon="database"
        label="Export .db"
        hint="A full copy, for a new phone"
        onPress={() => task.run(share.database)}
      />
      <ListRow
        icon="file-text"
        label="Export JSON"
        hint="A copy that others can merge"
        onPress={() => task.run((onProgress) => share.json(null, onProgress))}
      />
      <ListRow
        icon="download"
        label="Import file"
        onPress={() => task.run(importFile)}
      />
    </Group>
  );
}

/** The progress or failure of those rows, at the foot of the screen however far it is scrolled. */
export function BackupStatus({ task }: { task: LongTask }): ReactNode {
  const staged = useAtomValue(stagedImportAtom);
  const marginBottom = useSafeAreaInsets().bottom;

  const failure =
    task.failure ?? (staged?.status === "refused" ? staged.failure : null);
  const job =
    staged?.status === "reading"
      ? { label: "Reading the file…", progress: staged.progress }
      : { label: "Preparing the file…", progress: task.progress };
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
