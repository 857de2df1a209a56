import { atom } from "jotai";
import type { BackupFile } from "@/libs/backup/format";
import type { ImportChoices } from "@/libs/backup/plan";
import type { Explanation } from "@/libs/errors";

// This state outlives the screens, which the lock unmounts. It is never stored.

export const lockedAtom = atom(true);

/** Whether the privacy cover is up. */
export const coveredAtom = atom(false);

/** The input of a form that the lock interrupted. */
export type Draft = { href: string; title: string; values: unknown };
export const draftsAtom = atom<Draft[]>([]);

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
