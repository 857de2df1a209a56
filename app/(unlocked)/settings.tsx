import type { ReactNode } from "react";
import { BackupGroup } from "@/components/backup/backup-group";
import { BackupStatus } from "@/components/backup/backup-status";
import { useBackupTask } from "@/components/backup/use-backup-task";
import { Screen, ScreenBody, ScreenHeader } from "@/components/screen/screen";
import {
  AppGroup,
  GeneralGroup,
  PinGroup,
} from "@/components/settings/settings-groups";

export default function SettingsRoute(): ReactNode {
  const backupTask = useBackupTask();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <GeneralGroup />
        <PinGroup />
        <BackupGroup task={backupTask} />
        <AppGroup onAsk={backupTask.clearFailure} />
      </ScreenBody>
      <BackupStatus task={backupTask} />
    </Screen>
  );
}
