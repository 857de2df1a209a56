import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useSetAtom, useStore } from "jotai";
import { useEffect, useMemo } from "react";
import {
  modesFor,
  planMerge,
  planReplace,
  type Device,
  type ImportChoices,
  type ImportPlan,
} from "@/libs/backup/plan";
import type { Records } from "@/libs/records";
import { recordsQuery } from "@/state/queries";
import { stagedImportAtom, type ReadyImport } from "@/state/staged-import";
import { endUndo } from "@/state/undo";
import { useServices } from "../app/use-services";

export function useDeviceRecords(): UseQueryResult<Records> {
  const store = useStore();
  // An Undo would change the data under the plan.
  useEffect(() => endUndo(store), [store]);
  return useQuery(recordsQuery(useServices()));
}

/** A plan for each way that the file can be imported. The chosen one is written just as it was shown. */
export function useImportPlans(
  { file, choices }: ReadyImport,
  device: Device,
): { plans: ImportPlan[]; plan: ImportPlan } {
  const { keep, skip } = choices;
  const { clock } = useServices();
  const plans = useMemo(
    () =>
      modesFor(file).map((mode) =>
        mode === "merge"
          ? planMerge(device, file.backup, { keep, skip }, clock.now())
          : planReplace(device, file.backup),
      ),
    [file, device, keep, skip, clock],
  );
  return { plans, plan: plans.find(({ mode }) => mode === choices.mode)! };
}

/** The choices are kept with the staged file, so that they too outlast the lock. */
export function useChooseForImport(): (change: Partial<ImportChoices>) => void {
  const setStaged = useSetAtom(stagedImportAtom);
  return (change) =>
    setStaged((staged) =>
      staged?.status === "ready"
        ? { ...staged, choices: { ...staged.choices, ...change } }
        : staged,
    );
}
