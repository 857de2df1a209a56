import { useStore } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { draftsAtom, lockedAtom, type Draft } from "@/state/atoms";

/** The input that this form held when the lock last interrupted it. */
export function useResumedInput<Input>(href: string): Input | undefined {
  const store = useStore();
  const [draft] = useState(() =>
    store.get(draftsAtom).find((kept) => kept.href === href),
  );
  useEffect(() => {
    if (draft) {
      store.set(draftsAtom, (drafts) =>
        drafts.filter((kept) => kept !== draft),
      );
    }
  }, [store, draft]);
  return draft?.values as Input | undefined;
}

/** Keeps the draft if it is the lock that unmounts the form. */
export function useKeepOnLock(draft: Draft | null): void {
  const store = useStore();
  const keep = useEffectEvent(() => {
    if (draft && store.get(lockedAtom)) {
      store.set(draftsAtom, (drafts) => [draft, ...drafts]);
    }
  });
  useEffect(() => () => keep(), []);
}
