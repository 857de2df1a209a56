import { useAtomValue, useStore } from "jotai";
import { useEffect, type ReactNode } from "react";
import { useServices } from "@/hooks/app/use-services";
import { endUndo, takeUndo, undoOffersAtom } from "@/state/undo";
import { presentToast } from "./toast";

/** Shows the latest Undo on offer. When its time is up, or the lock unmounts this, they all end. */
export function UndoToast(): ReactNode {
  const { logError } = useServices();
  const store = useStore();
  const offer = useAtomValue(undoOffersAtom).at(-1);

  useEffect(() => () => endUndo(store), [store]);
  useEffect(
    () =>
      offer &&
      presentToast(
        offer.message,
        {
          label: "Undo",
          onPress: () => takeUndo(store, offer).catch(logError),
        },
        () => endUndo(store),
      ),
    [offer, store, logError],
  );
  return null;
}
