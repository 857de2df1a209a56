import { explain } from "@/libs/errors";
import type { Store } from "@/state/store";
import { importUndoAtom, type UndoOffer } from "@/state/undo";
import { hideToast, showToast } from "./toast";

export async function undoImport(store: Store): Promise<void> {
  const offer = store.get(importUndoAtom);
  if (!offer) return;
  await offer.undo();
  showToast("Import undone");
}

/** In a message, which does not follow to the next screen, where its Undo could be taken for another's. */
export function reportImport(store: Store, { message, undo }: UndoOffer): void {
  store.set(importUndoAtom, { undo });
  const stopWatching = store.sub(importUndoAtom, () => {
    stopWatching();
    hideToast();
  });
  showToast(message, {
    label: "Undo",
    onPress: () =>
      undoImport(store).catch((error) => showToast(explain(error).title)),
  });
}
