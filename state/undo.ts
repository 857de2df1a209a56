import { atom } from "jotai";
import { toggled } from "@/libs/collections";
import { explain } from "@/libs/errors";
import { changesRecords, type Changes } from "@/libs/repository";
import type { Store } from "./store";

export type UndoOffer = { message: string; undo(): Promise<void> | void };

/** The last is on offer. Taking it uncovers the one before, so each of several quick deletions can be undone. */
export const undoOffersAtom = atom<UndoOffer[]>([]);

/** The last import's Undo, which outlasts its toast until the records next change. */
export const importUndoAtom = atom<Pick<UndoOffer, "undo"> | null>(null);

export function offerUndo(store: Store, offer: UndoOffer): void {
  store.set(undoOffersAtom, (offers) => [...offers, offer]);
}

export async function takeUndo(store: Store, offer: UndoOffer): Promise<void> {
  const offers = store.get(undoOffersAtom);
  if (!offers.includes(offer)) return;
  store.set(undoOffersAtom, toggled(offers, offer));
  try {
    await offer.undo();
  } catch (error) {
    // It may hold a record's last copy, so the offer stands.
    offerUndo(store, { ...offer, message: explain(error).title });
    throw error;
  }
}

export function endUndo(store: Store): void {
  store.set(undoOffersAtom, []);
}

/** Withdraws the offers that a write has overtaken. */
export function pruneUndo(store: Store, changes: Changes): void {
  if (changesRecords(changes)) store.set(importUndoAtom, null);
  // An expense would have no event to go back to.
  if (changes.clear || changes.remove?.events?.length) endUndo(store);
}
