import type { ReactNode } from "react";
import { BackupGroup, BackupStatus } from "@/components/backup/backup-group";
import {
  AppGroup,
  GeneralGroup,
  PinGroup,
} from "@/components/settings/settings-groups";
import { Screen, ScreenBody, ScreenHeader } from "@/components/ui/screen";
import { useLongTask } from "@/hooks/app/use-task";

export default function SettingsRoute(): ReactNode {
  const backupTask = useLongTask();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <GeneralGroup />
        <PinGroup />
        <BackupGroup task={backupTask} />
        <AppGroup />
      </ScreenBody>
      <BackupStatus task={backupTask} />
    </Screen>
  );
}
