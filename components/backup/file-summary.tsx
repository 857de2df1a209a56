import type { ReactNode } from "react";
import { FileHeading } from "@/components/ui/file-heading";
import { useServices } from "@/hooks/app/use-services";
import type { BackupFile } from "@/libs/backup/format";
import { dayOf } from "@/libs/days";
import { counted, dotted, spoken } from "@/libs/text/words";

export function FileSummary({
  file: { name, kind, backup },
}: {
  file: BackupFile;
}): ReactNode {
  const { dayNames } = useServices();
  const counts = spoken(
    counted(backup.events.length, "event"),
    counted(backup.expenses.length, "expense"),
    counted(backup.categories.length, "category"),
  );
  const origin = dotted(
    backup.scope === "event" ? "Shared event" : "Full backup",
    backup.exportedAt &&
      `Exported ${dayNames.plain(dayOf(new Date(backup.exportedAt)))}`,
  );

  return (
    <FileHeading
      icon={kind === "db" ? "database" : "file-text"}
      name={name}
      details={[counts, origin]}
    />
  );
}
