import { atom } from "jotai";
import type { Explanation } from "@/libs/errors";
import { removes, type Changes } from "@/libs/repository";
import type { SheetChoices, Ticks } from "@/libs/spreadsheet/preview";
import type { Table } from "@/libs/spreadsheet/table";
import type { Store } from "./store";

/** A spreadsheet on its way into an event. It is kept here so that it outlasts the lock. */
export type StagedSheet = {
  eventId: string;
  pasted: string;
  failure: Explanation | null;
  source: SheetSource | null;
};

export type SheetSource = {
  name: string;
  table: Table;
  choices: SheetChoices;
  ticks: Ticks;
};

export const stagedSheetAtom = atom<StagedSheet | null>(null);

export function pruneSheet(store: Store, changes: Changes): void {
  const staged = store.get(stagedSheetAtom);
  if (staged && removes(changes, "events", staged.eventId)) {
    store.set(stagedSheetAtom, null);
  }
}
