import { atom } from "jotai";
import {
  RECORD_KINDS,
  removes,
  type Changes,
  type RecordKind,
} from "@/libs/repository";
import type { Store } from "./store";

/** What was changed in a form that was interrupted. */
export type Draft = {
  id: string;
  /** The form's own address. */
  href: string;
  title: string;
  /** What it is about, such as "Band · Garden wedding". */
  subject: string;
  /** The records that it cannot be resumed without. */
  needs: Partial<Record<RecordKind, string>>;
  edits: unknown;
};

/** The newest first. */
export const draftsAtom = atom<Draft[]>([]);

export function keepDraft(store: Store, draft: Draft): void {
  store.set(draftsAtom, (drafts) => [draft, ...drafts]);
}

export function dropDraft(store: Store, id: string): void {
  store.set(draftsAtom, (drafts) => drafts.filter((draft) => draft.id !== id));
}

export function pruneDrafts(store: Store, changes: Changes): void {
  for (const { id, needs } of store.get(draftsAtom)) {
    if (
      RECORD_KINDS.some((kind) => removes(changes, kind, needs[kind] ?? ""))
    ) {
      dropDraft(store, id);
    }
  }
}
