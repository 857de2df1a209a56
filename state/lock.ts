import { atom } from "jotai";

export const lockedAtom = atom(true);

/** Whether the app is in the background or the app switcher. */
export const awayAtom = atom(false);
