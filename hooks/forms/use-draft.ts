import { useLocalSearchParams } from "expo-router";
import { useStore } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { draftsAtom, dropDraft } from "@/state/drafts";
import { lockedAtom } from "@/state/lock";

/** The edits of the draft that Resume opened this form with, if any. */
export function useResumedEdits<Input>(): Partial<Input> {
  const store = useStore();
  const { draft: id } = useLocalSearchParams<{ draft?: string }>();
  const [edits] = useState(
    () => store.get(draftsAtom).find((draft) => draft.id === id)?.edits ?? {},
  );
  useEffect(() => {
    if (id) dropDraft(store, id);
  }, [store, id]);
  return edits;
}

/** Calls the listener if it is the lock that unmounts this screen. */
export function useOnLock(listener: () => void): void {
  const store = useStore();
  const onUnmount = useEffectEvent(() => {
    if (store.get(lockedAtom)) listener();
  });
  useEffect(() => () => onUnmount(), []);
}
