import { atom, useAtomValue, useStore } from "jotai";
import { useId, useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Store } from "@/state/store";
import { SIZE } from "./tokens";

// The second half of a double tap must not land on whatever the first has brought
// up. So when a tap changes the screen, an unseen patch covers that spot for a moment.

const DOUBLE_TAP_MS = 300;
const FINGER = SIZE.touch;

type Tap = { x: number; y: number; controlId: string; changedScreen: boolean };

/** The latest tap, for as long as another could make it a double tap. */
const tapAtom = atom<Tap | null>(null);
const timerAtom = atom<ReturnType<typeof setTimeout>>();
const shieldedTapAtom = atom((get) => {
  const tap = get(tapAtom);
  return tap?.changedScreen ? tap : null;
});

export function noteTap(
  store: Store,
  controlId: string,
  { pageX: x = 0, pageY: y = 0 }: { pageX?: number; pageY?: number } = {},
): void {
  // A press by keyboard or screen reader has no place.
  if (!x && !y) return;
  clearTimeout(store.get(timerAtom));
  store.set(tapAtom, { x, y, controlId, changedScreen: false });
  store.set(
    timerAtom,
    setTimeout(() => forgetTap(store), DOUBLE_TAP_MS),
  );
}

/** After typing, the next tap is always meant. */
export function forgetTap(store: Store): void {
  store.set(tapAtom, null);
}

function noteScreenChange(store: Store): void {
  store.set(tapAtom, (tap) => tap && { ...tap, changedScreen: true });
}

/** For a screen, tab or overlay, whose coming and going changes the screen. */
export function useScreenChange(): void {
  const store = useStore();
  useLayoutEffect(() => {
    noteScreenChange(store);
    return () => noteScreenChange(store);
  }, [store]);
}

/** Names a control. One that its own tap removes or disables has changed the screen too. */
export function useControlId(disabled?: boolean | null): string {
  const store = useStore();
  const id = useId();
  useLayoutEffect(
    () => () => {
      if (store.get(tapAtom)?.controlId === id) noteScreenChange(store);
    },
    [store, id, disabled],
  );
  return id;
}

export function TapShield(): ReactNode {
  const tap = useAtomValue(shieldedTapAtom);
  return (
    tap && (
      <View
        onStartShouldSetResponder={() => true}
        // In a browser, a press on anything would take the focus from a form's first field.
        onPointerDown={(event) => event.preventDefault()}
        style={[styles.shield, { left: tap.x - FINGER, top: tap.y - FINGER }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: {
    position: "absolute",
    width: FINGER * 2,
    height: FINGER * 2,
    borderRadius: FINGER,
  },
});
