import { showToast } from "@/components/overlays/toast";
import { explain } from "@/libs/errors";
import type { Store } from "@/state/store";
import { importUndoAtom, type UndoOffer } from "@/state/undo";

export async function undoImport(store: Store): Promise<void> {
  const offer = store.get(importUndoAtom);
  if (!offer) return;
  await offer.undo();
  showToast("Import undone");
}

/** In a message, which does not follow into an event, where its Undo could be taken for another's. */
export function reportImport(store: Store, { message, undo }: UndoOffer): void {
  store.set(importUndoAtom, { undo });
  showToast(message, {
    label: "Undo",
    onPress: () =>
      undoImport(store).catch((error) => showToast(explain(error).title)),
  });
}
