import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { undoImport } from "@/components/overlays/import-undo";
import { Group, ListRow } from "@/components/ui/list";
import { useServices } from "@/hooks/app/use-services";
import { useExportLog } from "@/hooks/backup/use-export-log";
import { useExports } from "@/hooks/backup/use-exports";
import { dayOf } from "@/libs/days";
import { importUndoAtom } from "@/state/undo";
import type { BackupTask } from "./use-backup-task";

function useLastExport(): string | undefined {
  const { dayNames } = useServices();
  const [log] = useExportLog();
  if (!log) return undefined;
  return log.exportedAt
    ? `Last full export: ${dayNames.plain(dayOf(new Date(log.exportedAt)))}`
    : "No full export has been made yet";
}

/** The rows share one task, so only one of them runs at a time. */
export function BackupGroup({ task }: { task: BackupTask }): ReactNode {
  const share = useExports();
  const lastImport = useAtomValue(importUndoAtom);

  const store = useStore();

  return (
    <Group title="Backup" footnote={useLastExport()}>
      <ListRow
        icon="database"
        label="Export .db"
        hint="An exact copy, for a new phone"
        onPress={() => task.run(share.database)}
      />
      <ListRow
        icon="file-text"
        label="Export JSON"
        hint="All your events, to keep safe. To send just one, use Share on that event"
        onPress={() => task.run((onProgress) => share.json(null, onProgress))}
      />
      <ListRow
        icon="download"
        label="Import file"
        hint="A backup, or an event you were sent"
        onPress={task.importFile}
      />
      {lastImport && (
        <ListRow
          icon="undo-2"
          label="Undo import"
          hint="Possible until you next change anything"
          trail={null}
          onPress={() => task.run(() => undoImport(store))}
        />
      )}
    </Group>
  );
}
