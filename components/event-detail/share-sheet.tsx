import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Sheet } from "@/components/overlays/overlay";
import { FailureNote } from "@/components/ui/failure-note";
import { layout, VStack } from "@/components/ui/layout";
import { ListRow, useListStyles } from "@/components/ui/list";
import { JobProgress } from "@/components/ui/progress-bar";
import { useLongTask } from "@/hooks/app/use-task";
import { useExports } from "@/hooks/backup/use-exports";
import type { BudgetEvent } from "@/libs/records";
import { routes } from "@/libs/routes";

const WAYS = [
  {
    format: "json",
    icon: "users",
    label: "Send to a co-organiser",
    hint: "This event only, to merge into their Bunting",
  },
  {
    format: "csv",
    icon: "table",
    label: "Spreadsheet (CSV)",
    hint: "One row per expense",
  },
  {
    format: "pdf",
    icon: "file-text",
    label: "Report (PDF)",
    hint: "Totals, chart and every expense",
  },
] as const;

export function ShareSheet({
  event,
  onClose,
}: {
  event: BudgetEvent;
  onClose(): void;
}): ReactNode {
  const share = useExports();
  const task = useLongTask();

  async function addFromSpreadsheet(): Promise<void> {
    onClose();
    router.navigate(routes.spreadsheet(event.id));
  }

  return (
    <Sheet title="Share event" onClose={onClose}>
      {WAYS.map(({ format, ...row }) => (
        <ListRow
          key={format}
          {...row}

          onPress={() =>
            task.run((onProgress) =>
              share[format](event, onProgress).then(onClose),
            )
          }
        />
      ))}
      <View style={useListStyles().divided}>
        <ListRow
          icon="download"
          label="Add from spreadsheet"
          hint="A CSV file, or pasted cells"
          onPress={() => task.run(addFromSpreadsheet)}
        />
      </View>
      <VStack style={layout.gutters}>
        <JobProgress label="Preparing the file…" progress={task.progress} />
        <FailureNote failure={task.failure} />
      </VStack>
    </Sheet>
  );
}
