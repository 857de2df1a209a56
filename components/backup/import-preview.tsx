import { useStore } from "jotai";
import { useMemo, useState, type ReactNode } from "react";
import { reportImport } from "@/components/overlays/import-undo";
import { ModalScreen } from "@/components/screen/modal-screen";
import { Button, TextButton } from "@/components/ui/button";
import { VStack } from "@/components/ui/layout";
import { JobProgress } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useLongTask } from "@/hooks/app/use-task";
import {
  useChooseForImport,
  useImportPlans,
} from "@/hooks/backup/use-import-plans";
import { useDefaultSymbol } from "@/hooks/data/use-overview";
import { useUndoableCommit } from "@/hooks/data/use-undoable-commit";
import { useLeaveForm } from "@/hooks/forms/use-leave-form";
import { describeResult } from "@/libs/backup/describe";
import { reverting } from "@/libs/changes/undo";
import type { OnProgress } from "@/libs/progress";
import type { Records } from "@/libs/records";
import { dropImport, type ReadyImport } from "@/state/staged-import";
import { FileSummary } from "./file-summary";
import { ModeOption } from "./mode-option";
import { PlanList } from "./plan-list";

export function ImportPreview({
  staged,
  records,
}: {
  staged: ReadyImport;
  records: Records;
}): ReactNode {
  const { file, choices } = staged;
  const [currencySymbol] = useState(useDefaultSymbol());
  const device = useMemo(
    () => ({ ...records, currencySymbol }),
    [records, currencySymbol],
  );
  const { plans, plan } = useImportPlans(staged, device);
  const choose = useChooseForImport();
  const commit = useUndoableCommit();
  const store = useStore();
  const task = useLongTask();
  const { leave } = useLeaveForm(task);

  async function confirm(onProgress: OnProgress): Promise<void> {
    const { changes } = plan;
    const reverse = {
      ...reverting(changes, records),
      settings: changes.settings && { currencySymbol },
    };
    const undo = await commit(changes, () => reverse, onProgress);
    dropImport(store, "ready");
    leave();
    reportImport(store, { message: describeResult(plan), undo });
  }

  return (
    <ModalScreen
      title="Import"
      left={<TextButton label="Cancel" onPress={leave} />}
      busy={task.busy}
      failure={plan.refusal ?? task.failure}
      footer={
        <>
          <JobProgress label="Importing…" progress={task.progress} />
          <Button
            label="Confirm import"
            disabled={task.busy || plan.refusal !== null}
            onPress={() => task.run(confirm)}
          />
        </>
      }
    >
      <PlanList
        plan={plan}
        choices={choices}
        categories={records.categories}
        onChoose={choose}
      >
        <FileSummary file={file} />
        <VStack role="radiogroup" aria-label="How to import">
          {plans.map((option) => (
            <ModeOption
              key={option.mode}
              plan={option}
              chosen={option === plan}
              onPress={() => choose({ mode: option.mode })}
            />
          ))}
        </VStack>
        {file.kind === "db" && (
          <Text type="caption" tone="muted">
            A .db file is a copy of a whole phone, so it can only replace. To
            merge, use a file from Export JSON or Send to a co-organiser.
          </Text>
        )}
      </PlanList>
    </ModalScreen>
  );
}
