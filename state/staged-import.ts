import { atom } from "jotai";
import type { BackupFile } from "@/libs/backup/format";
import type { ImportChoices } from "@/libs/backup/plan";
import type { Explanation } from "@/libs/errors";
import type { Store } from "./store";

export type ReadyImport = {
  status: "ready";
  file: BackupFile;
  choices: ImportChoices;
};
export type StagedImport =
  | { status: "reading"; progress: number }
  | { status: "refused"; failure: Explanation }
  | ReadyImport;

export const stagedImportAtom = atom<StagedImport | null>(null);

export function dropImport(store: Store, status: StagedImport["status"]): void {
  if (store.get(stagedImportAtom)?.status === status) {
    store.set(stagedImportAtom, null);
  }
}
