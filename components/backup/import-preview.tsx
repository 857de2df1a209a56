import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { showToast } from "@/components/overlays/toast";
import { ModalScreen } from "@/components/screen/modal-screen";
import { Button, TextButton } from "@/components/ui/button";
import { VStack } from "@/components/ui/layout";
import { JobProgress } from "@/components/ui/progress-bar";
import { useServices } from "@/hooks/app/use-services";
import { useLongTask } from "@/hooks/app/use-task";
import {
  useChooseForImport,
  useImportPlans,
} from "@/hooks/backup/use-import-plans";
import { useMoney } from "@/hooks/data/use-overview";
import { useLeaveForm } from "@/hooks/forms/use-leave-form";
import { describeResult } from "@/libs/backup/describe";
import { symbolsClash } from "@/libs/backup/plan";
import { toggled } from "@/libs/collections";
import type { OnProgress } from "@/libs/progress";
import type { Records } from "@/libs/records";
import { stagedImportAtom, type ReadyImport } from "@/state/staged-import";
import { FileSummary } from "./file-summary";
import { MergeDetails } from "./merge-details";
import { ModeOption } from "./mode-option";
import { SymbolChoice } from "./symbol-choice";

export function ImportPreview({
  staged,
  device,
}: {
  staged: ReadyImport;
  device: Records;
}): ReactNode {
  const { file, choices } = staged;
  const { symbol } = useMoney();
  const { plans, plan } = useImportPlans(staged, device);
  const choose = useChooseForImport();
  const setStaged = useSetAtom(stagedImportAtom);
  const { commit } = useServices();
  const task = useLongTask();
  const { busy } = task;
  const { leave } = useLeaveForm({ busy });
  const clash =
    plan.mode === "merge" && symbolsClash(device, symbol, file.backup);
  const blocked = plan.refusal !== null || (clash && choices.symbol === null);

  async function confirm(onProgress: OnProgress): Promise<void> {
    await commit(plan.changes, onProgress);
    setStaged(null);
    leave();
    showToast(describeResult(plan));
  }

  return (
    <ModalScreen
      title="Import"
      left={<TextButton label="Cancel" onPress={leave} />}
      busy={busy}
      failure={plan.refusal ?? task.failure}
      footer={
        <>
          <JobProgress label="Importing…" progress={task.progress} />
          <Button
            label="Confirm import"
            disabled={busy || blocked}
            onPress={() => task.run(confirm)}
          />
        </>
      }
    >
      <MergeDetails
        plan={plan}
        keep={choices.keep}
        onToggleKeep={(id) =>
          choose({ keep: new Set(toggled([...choices.keep], id)) })
        }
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
        {clash && (
          <SymbolChoice
            mine={symbol}
            theirs={file.backup.currencySymbol ?? ""}
            chosen={choices.symbol}
            onChoose={(chosen) => choose({ symbol: chosen })}
          />
        )}
      </MergeDetails>
    </ModalScreen>
  );
}
