import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useServices } from "@/hooks/app/use-services";
import { useToday } from "@/hooks/app/use-today";
import { useExportLog } from "@/hooks/backup/use-export-log";
import { isBackupDue } from "@/libs/backup/export-log";
import { routes } from "@/libs/routes";
import { counted } from "@/libs/text/words";
import { changesSinceQuery } from "@/state/queries";
import { Banner } from "./banner";

export function BackupReminder(): ReactNode {
  const services = useServices();
  const [log, noteInLog] = useExportLog();
  const { data: changes } = useQuery({
    ...changesSinceQuery(services, log?.exportedAt ?? null),
    enabled: log !== undefined,
  });
  const today = useToday();
  if (!log || !changes || !isBackupDue(log, changes, today)) return null;

  return (
    <Banner
      title="Time for a backup"
      hint={`${counted(changes.count, "expense")} ${log.exportedAt ? "have changed since your last export" : "are on this phone only"}`}
      action={{
        label: "Back up",
        onPress: () => router.navigate(routes.settings),
      }}
      dismiss={{ label: "Dismiss", onPress: () => noteInLog("dismissedAt") }}
    />
  );
}
