import type { createStore } from "jotai";

/** Holds the atoms. They outlive the screens, which the lock unmounts, and are never stored. */
export type Store = ReturnType<typeof createStore>;
