import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { BackupStatus } from "@/components/backup/backup-status";
import { useBackupTask } from "@/components/backup/use-backup-task";
import { Notice } from "@/components/screen/notice";
import { ScreenBody } from "@/components/screen/screen";
import { TextButton } from "@/components/ui/button";
import { routes } from "@/libs/routes";

/** The first screen of a new phone, which may be starting from a backup or a co-organiser's file. */
export function NoEvents({ children }: { children: ReactNode }): ReactNode {
  const task = useBackupTask();
  const focused = useIsFocused();
  return (
    <>
      {focused && <BackupStatus task={task} />}
      <ScreenBody>
        {children}
        <Notice
          title="No events yet"
          detail="Give a wedding, trip or party its own budget, and always know what's left."
          action={{
            label: "Create event",
            onPress: () => router.navigate(routes.eventForm()),
          }}
        >
          <TextButton label="Import file" onPress={task.importFile} />
        </Notice>
      </ScreenBody>
    </>
  );
}
