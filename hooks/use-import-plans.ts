import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useMemo } from "react";
import {
  planMerge,
  planReplace,
  modesFor,
  type ImportChoices,
  type ImportPlan,
} from "@/libs/backup/plan";
import type { Records } from "@/libs/records";
import { stagedImportAtom, type ReadyImport } from "./atoms";
import { cacheKeys } from "./cache-keys";
import { useServices } from "./use-services";

/** Every record on the device, read afresh for each preview. */
export function useDeviceRecords(): UseQueryResult<Records> {
  const { repository } = useServices();
  return useQuery({
    queryKey: cacheKeys.records,
    queryFn: () => repository.records(),
    structuralSharing: false,
    gcTime: 0,
  });
}

/** A plan for each way that the file can be imported. The chosen one is written just as it was shown. */
export function useImportPlans(
  { file, choices }: ReadyImport,
  device: Records,
): { plans: ImportPlan[]; plan: ImportPlan } {
  const { keep, symbol } = choices;
  const { clock } = useServices();
  const plans = useMemo(
    () =>
      modesFor(file).map((mode) =>
        mode === "merge"
          ? planMerge(device, file.backup, { keep, symbol }, clock.now())
          : planReplace(device, file.backup),
      ),
    [file, device, keep, symbol, clock],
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
