import { atom } from "jotai";

/** The id of a new expense that its list has yet to point out. */
export const justSavedAtom = atom<string | null>(null);
