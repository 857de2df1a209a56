import { useAtomValue, useStore } from "jotai";
import { useEffect } from "react";
import { explain, failAs } from "@/libs/errors";
import type { BudgetEvent } from "@/libs/records";
import { guessColumns } from "@/libs/spreadsheet/guess";
import { readTable, readTableFile, type Table } from "@/libs/spreadsheet/table";
import { lockedAtom } from "@/state/lock";
import { stagedSheetAtom, type StagedSheet } from "@/state/staged-sheet";
import { useServices } from "../app/use-services";
import { useCategories, useMoney } from "../data/use-overview";

export type SheetStaging = Omit<StagedSheet, "eventId"> & {
  update(change: Partial<StagedSheet>): void;
  readFile(): Promise<void>;
  readPasted(): Promise<void>;
};

const NOTHING = { pasted: "", failure: null, source: null };

/** The sheet that is being added to an event. Leaving the screen drops it, unless it is the lock that closes it. */
export function useStagedSheet({
  id: eventId,
  currencySymbol,
}: BudgetEvent): SheetStaging {
  const { files, haptics, logError } = useServices();
  const money = useMoney(currencySymbol);
  const categories = useCategories();
  const store = useStore();
  const staged = useAtomValue(stagedSheetAtom);

  useEffect(() => {
    if (store.get(stagedSheetAtom)?.eventId !== eventId) {
      store.set(stagedSheetAtom, { eventId, ...NOTHING });
    }
    return () => {
      if (!store.get(lockedAtom)) store.set(stagedSheetAtom, null);
    };
  }, [store, eventId]);

  // Into the atom: on Android the picker counts as leaving the app, so the lock may have come by then.
  const update = (change: Partial<StagedSheet>): void =>
    store.set(
      stagedSheetAtom,
      (current) => current && { ...current, ...change },
    );

  function stage(name: string, table: Table): void {
    const columns = guessColumns(table, categories, money);
    const choices = { columns, dateOrder: null, signsReversed: null };
    update({ failure: null, source: { name, table, choices, ticks: {} } });
  }

  function refuse(error: unknown): void {
    logError(error);
    haptics.refuse();
    update({ failure: explain(error) });
  }

  async function readFile(): Promise<void> {
    update({ failure: null });
    const file = await files.pick().catch(failAs("file-unreadable"));
    if (file) stage(file.name, await readTableFile(file));
  }

  const shown = staged?.eventId === eventId ? staged : NOTHING;
  const readPasted = async (): Promise<void> =>
    stage("Pasted cells", readTable(shown.pasted));

  return {
    ...shown,
    update,
    readFile: () => readFile().catch(refuse),
    readPasted: () => readPasted().catch(refuse),
  };
}
