import {
  useQuery,
  type FetchQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useEffect, useMemo } from "react";
import { toast } from "sonner-native";
import {
  modesFor,
  planMerge,
  planReplace,
  type ImportChoices,
  type ImportPlan,
} from "@/libs/backup/plan";
import type { Records } from "@/libs/records";
import type { Repository } from "@/libs/repository";
import { stagedImportAtom, type ReadyImport } from "@/state/atoms";
import { cacheKeys } from "@/state/cache-keys";
import { useServices } from "../app/use-services";

/** Every record on the device. That is a lot to hold, so it is not kept for long. */
export function deviceRecordsQuery(
  repository: Repository,
): FetchQueryOptions<Records> {
  return {
    queryKey: cacheKeys.records,
    queryFn: () => repository.records(),
    structuralSharing: false,
    gcTime: 30_000,
  };
}

export function useDeviceRecords(): UseQueryResult<Records> {
  // An Undo would change the data under the plan.
  useEffect(() => void toast.dismiss(), []);
  return useQuery(deviceRecordsQuery(useServices().repository));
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
